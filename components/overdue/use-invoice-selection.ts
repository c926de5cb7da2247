import { MAX_SELECTED_INVOICE_COUNT, type Invoice } from '@chukta/core';
import { unionBy, xorBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toast';

export interface InvoiceSelection {
  /** It outlasts a change of filter, so one selection can span several. */
  invoices: Invoice[];
  isSelected: (invoice: Invoice) => boolean;
  toggleInvoice: (invoice: Invoice) => void;
  addInvoices: (invoices: Invoice[]) => void;
  clearInvoices: () => void;
  endSelection: () => void;
}

/** `selection` is null until `startSelection` is called. */
export function useInvoiceSelection(): { selection: InvoiceSelection | null; startSelection: () => void } {
  const { t } = useTranslation();
  const [invoices, setInvoices] = useState<Invoice[] | null>(null);

  function selectInvoices(selected: Invoice[]): void {
    if (selected.length > MAX_SELECTED_INVOICE_COUNT)
      showToast(t('chasing.selectionLimit', { count: MAX_SELECTED_INVOICE_COUNT }));
    playHaptic('selection');
    setInvoices(selected.slice(0, MAX_SELECTED_INVOICE_COUNT));
  }

  return {
    startSelection: () => setInvoices([]),
    selection: invoices && {
      invoices,
      isSelected: (invoice) => invoices.some(({ id }) => id === invoice.id),
      toggleInvoice: (invoice) => selectInvoices(xorBy(invoices, [invoice], ({ id }) => id)),
      addInvoices: (added) => selectInvoices(unionBy(invoices, added, ({ id }) => id)),
      clearInvoices: () => setInvoices([]),
      endSelection: () => setInvoices(null),
    },
  };
}
