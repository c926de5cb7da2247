import {
  formatCalendarDate,
  formatExactMoney,
  formatExactMoneyList,
  getEntryCollection,
  type Customer,
} from '@chukta/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/records/AmountRow';
import { useCompany } from '@/db/company-scope';
import { useCustomerLedger, type CustomerLedgerLine } from '@/db/customer-ledger';
import { describeVoucherType } from '@/locales/describe-voucher-type';

import { createSection, type Section } from './section';

export function useLedgerSection(customer: Customer): Section {
  const { t } = useTranslation();
  const hasRecord = customer.source === 'Manual';
  return createSection(useCustomerLedger(customer), (line) => <LedgerLineRow line={line} hasRecord={hasRecord} />, {
    errorTitle: t('customers.ledgerFailed'),
    empty: { icon: 'book-open', message: t('customers.ledgerEmpty') },
  });
}

/** Only a Manual customer's line shares its ID with an invoice or a payment, and so `hasRecord` to open. */
function LedgerLineRow({ line, hasRecord }: { line: CustomerLedgerLine; hasRecord: boolean }): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const amount = line.debit - line.credit;

  return (
    <AmountRow
      title={compact([describeVoucherType(line.voucherType), line.narration]).join(' · ')}
      subtitle={formatCalendarDate(line.date)}
      amountText={formatExactMoney(amount, line.currency)}
      amountColor={amount < 0 ? 'primary' : 'text'}
      note={
        line.balances && t('customers.runningBalance', { amount: formatExactMoneyList(line.balances, baseCurrency) })
      }
      isPending={line.isPending}
      unconvertedText={line.isUnconverted && t('common.notConverted')}
      onPress={hasRecord ? () => router.push(`/${getEntryCollection(line)}/${line.id}`) : undefined}
    />
  );
}
