import {
  AGEING_RANGES,
  createOverdueQuery,
  getDaysLate,
  isInRange,
  matchesSearchText,
  OVERDUE_RANGE,
  type OverdueBucket,
} from '@chukta/core';

import { useCompany } from '@/db/company-scope';
import { useInvoiceEdits } from '@/db/invoice';
import { useOverdueInvoices, type OverdueInvoices } from '@/db/overdue';
import { overlayList } from '@/db/pending';

/** Returns the overdue invoices, with the edits that still wait in the outbox. */
export function useOverdueList(bucket: OverdueBucket | null, searchText: string): OverdueInvoices {
  const { companyId, today } = useCompany();
  const range = bucket ? AGEING_RANGES[bucket] : OVERDUE_RANGE;
  const applyEdits = useInvoiceEdits();

  return overlayList(useOverdueInvoices(bucket, searchText), createOverdueQuery(companyId, { today }), (invoices) =>
    applyEdits(invoices).filter(
      (invoice) =>
        invoice.isOpen &&
        isInRange(getDaysLate(invoice, today), range) &&
        matchesSearchText(invoice.customerName, searchText),
    ),
  );
}
