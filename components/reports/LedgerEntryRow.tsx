import { formatCalendarDate, formatExactMoney, getEntryCollection, type LedgerEntry } from '@chukta/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/records/AmountRow';
import { useLedgerCustomer } from '@/db/reports';
import { describeVoucherType } from '@/locales/describe-voucher-type';

/** In one customer's ledger, the voucher type takes the position of the customer's name. */
export function LedgerEntryRow({ entry, showsCustomer }: { entry: LedgerEntry; showsCustomer: boolean }): ReactNode {
  const { t } = useTranslation();
  const customer = useLedgerCustomer(entry.customerId);
  const customerName = entry.customerId === null ? t('reports.ledger.noCustomer') : customer?.name;
  const voucherType = describeVoucherType(entry.voucherType);
  const [title = '', ...details] = compact([showsCustomer && customerName, voucherType, entry.narration]);
  // A cash sale is debited and credited in one entry.
  const amount = entry.debit === entry.credit ? entry.debit : entry.debit - entry.credit;

  // Only a Manual customer's entry shares its ID with an invoice or a payment.
  function openSource(): void {
    if (customer?.source === 'Manual') router.push(`/${getEntryCollection(entry)}/${entry.id}`);
    else router.push(`/customers/${entry.customerId}`);
  }

  return (
    <AmountRow
      title={title}
      subtitle={[formatCalendarDate(entry.date), ...details].join(' · ')}
      amountText={formatExactMoney(amount, entry.currency)}
      amountColor={amount < 0 ? 'primary' : 'text'}
      onPress={customer && openSource}
    />
  );
}
