import {
  isBalancingAdjustment,
  mergeAccountChanges,
  reconcileAccount,
  toAccountChanges,
  toDecimal,
  type SyncPayment,
  type SyncRecords,
} from '@chukta/core';

import { toLedgerEntry } from './sheets/ledger';

/** ISO 4217's code for no currency, standing for the company's. The date and the settings affect no Adjustment. */
const CONTEXT = { companyId: 'preview', baseCurrency: 'XXX', defaultCreditDays: 0, rates: [], today: '2000-01-01' };

/** Adds the Adjustments that the server derives from the stated balances in an empty company. For display only. */
export function addBalancingAdjustments(records: SyncRecords): SyncRecords {
  if (!records.invoices.some(({ statedBalance }) => statedBalance)) return records;

  const changes = toAccountChanges(records, { ...CONTEXT, source: 'Sync', origin: 'File', createId: String });
  const adjustments = mergeAccountChanges([], changes)
    .drafts.flatMap((draft) => reconcileAccount(draft, CONTEXT).payments.filter(isBalancingAdjustment))
    .map(({ id, customerId, date, amount, currency, amountBase, reference, invoiceRefs }): SyncPayment => ({
      externalRef: id,
      customerRef: customerId,
      date,
      amount: toDecimal(amount),
      ...(currency !== CONTEXT.baseCurrency && { currency, amountBase: amountBase && toDecimal(amountBase) }),
      kind: 'Adjustment',
      reference,
      invoiceRefs: invoiceRefs.map(({ number }) => ({ number, amount: toDecimal(amount) })),
    }));
  return {
    ...records,
    payments: [...records.payments, ...adjustments],
    ledger: [...records.ledger, ...adjustments.map(toLedgerEntry)],
  };
}
