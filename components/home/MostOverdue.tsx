import { createOverdueQuery } from '@chukta/core';
import type { ReactNode } from 'react';

import { OverdueRow } from '@/components/overdue/OverdueRow';
import { ReminderSheetProvider } from '@/components/reminders/ReminderSheetProvider';
import { RowCard } from '@/components/ui/Card';
import { useCompany } from '@/db/company-scope';
import { useDocuments } from '@/db/reads';
import { useStoredStateLookup } from '@/db/reminder';

const ROW_COUNT = 3;

/** The top of the Overdue table, for the room that Home has in a wide window. */
export function MostOverdue(): ReactNode {
  const { companyId, today } = useCompany();
  const invoices = useDocuments({ ...createOverdueQuery(companyId, { today }), limit: ROW_COUNT }).data ?? [];
  const getStoredState = useStoredStateLookup();
  if (invoices.length === 0) return null;

  return (
    <ReminderSheetProvider>
      <RowCard>
        {invoices.map((invoice) => (
          <OverdueRow key={invoice.id} invoice={invoice} storedState={getStoredState(invoice)} />
        ))}
      </RowCard>
    </ReminderSheetProvider>
  );
}
