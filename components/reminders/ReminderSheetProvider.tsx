import type { Invoice } from '@chukta/core';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { createRequiredContext } from '@/hooks/create-required-context';

import { ReminderSheet } from './ReminderSheet';

const [OpenSheetContext, useOpenReminderSheet] = createRequiredContext<(invoice: Invoice) => void>('OpenSheetContext');
export { useOpenReminderSheet };

/** Holds the one reminder sheet of a list. Opening and closing it renders neither the list nor the screen. */
export function ReminderSheetProvider({ children }: PropsWithChildren): ReactNode {
  const [invoice, setInvoice] = useState<Invoice | null>(null);
  return (
    <OpenSheetContext value={setInvoice}>
      {children}
      {invoice && <ReminderSheet invoice={invoice} onClose={() => setInvoice(null)} />}
    </OpenSheetContext>
  );
}
