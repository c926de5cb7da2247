import { createOverdueQuery, type Invoice } from '@chukta/core';
import { useState, type ReactNode } from 'react';

import { OverdueRow } from '@/components/overdue/OverdueRow';
import { ReminderSheet } from '@/components/reminders/ReminderSheet';
import { RowCard } from '@/components/ui/Card';
import { useCompany } from '@/db/company-scope';
import { useDocuments } from '@/db/reads';
import { useReminderStateLookup } from '@/db/reminder';

const ROW_COUNT = 3;

/** The top of the Overdue table, for the room that Home has in a wide window. */
export function MostOverdue(): ReactNode {
  const { companyId, today } = useCompany();
  const invoices = useDocuments({ ...createOverdueQuery(companyId, { today }), limit: ROW_COUNT }).data ?? [];
  const getReminderState = useReminderStateLookup();
  const [remindedInvoice, setRemindedInvoice] = useState<Invoice | null>(null);
  if (invoices.length === 0) return null;

  return (
    <>
      <RowCard>
        {invoices.map((invoice) => (
          <OverdueRow
            key={invoice.id}
            invoice={invoice}
            reminderState={getReminderState(invoice)}
            onRemind={setRemindedInvoice}
          />
        ))}
      </RowCard>
      {remindedInvoice && <ReminderSheet invoice={remindedInvoice} onClose={() => setRemindedInvoice(null)} />}
    </>
  );
}
