import { formatMoney, getNetBalance, getOverview, type Customer } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeadlineAmount } from '@/components/records/DetailParts';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { UnconvertedNote } from '@/components/ui/UnconvertedNote';
import { useCompany } from '@/db/company-scope';
import { useCustomerScore } from '@/db/customer';

import { formatOpenBalance, formatUnassigned } from './balance-text';
import { ScoreSummary } from './ScoreSummary';

export function BalanceCard({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { company, today } = useCompany();
  const score = useCustomerScore(customer.id).data;
  const { receivable, overdue } = getOverview(customer.totals, today);
  const overdueText = formatOpenBalance(overdue, company.baseCurrency);
  const unassignedText = formatUnassigned(customer.totals, company.baseCurrency);
  const disputedText =
    customer.disputedTotals &&
    formatOpenBalance(getOverview(customer.disputedTotals, today).receivable, company.baseCurrency);

  return (
    <Card gap="md">
      <HeadlineAmount
        label={t('customers.owesYou')}
        amountText={formatMoney(customer.balance, company.baseCurrency)}
        badge={
          overdueText ? { tone: 'danger', label: t('customers.overdueAmount', { amount: overdueText }) } : undefined
        }
      />
      <UnconvertedNote amountsByCurrency={receivable.unconverted} />
      {unassignedText !== '' && (
        <Notice
          message={t('customers.unassignedCredit', { amount: unassignedText })}
          action={{ label: t('customers.review'), onPress: () => router.dismissTo('/payments?list=unmatched') }}
        />
      )}
      {Boolean(disputedText) && (
        <Notice tone="warning" icon="flag" message={t('chasing.disputedAmount', { amount: disputedText })} />
      )}
      {customer.source === 'Sync' && <BooksComparison customer={customer} />}
      <Divider />
      <ScoreSummary grade={customer.grade} score={score} />
    </Card>
  );
}

function BooksComparison({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const netBalance = getNetBalance(customer);
  const balance = formatMoney(netBalance, baseCurrency);

  if (customer.closingBalance === null) {
    return (
      <Text variant="secondary" color="textSecondary">
        {t('customers.booksUnstated')}
      </Text>
    );
  }
  if (customer.closingBalance !== netBalance) {
    const books = formatMoney(customer.closingBalance, baseCurrency);
    return (
      <Notice tone="warning" icon="alert-triangle" message={t('customers.differsFromBooks', { books, balance })} />
    );
  }
  return (
    <Row gap="xs">
      <Icon name="check-circle" size={14} color="primary" />
      <Text variant="secondary" weight="medium" color="primary">
        {netBalance === customer.balance
          ? t('customers.equalsBooks')
          : t('customers.equalsBooksAfterCredit', { amount: balance })}
      </Text>
    </Row>
  );
}
