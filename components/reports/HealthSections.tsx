import { getSharePercent, type Amount, type Customer } from '@chukta/core';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Column } from '@/components/ui/Stack';

import { DebtorRow } from './DebtorRow';
import { Explanation } from './Explanation';
import { describeGrade } from './labels';

export function LargestDebtors({ customers, receivable }: { customers: Customer[]; receivable: Amount }): ReactNode {
  const { t } = useTranslation();
  const balance = sumBy(customers, (customer) => customer.balance);
  const values = { count: customers.length, percent: getSharePercent(balance, receivable) };
  return (
    <CustomerSection
      title={t('reports.health.largest')}
      explanation={customers.length > 0 ? t('reports.health.largestShare', values) : t('reports.health.noDebtors')}
      rows={customers.map((customer) => (
        <DebtorRow
          key={customer.id}
          customer={customer}
          subtitle={describeGrade(customer.grade)}
          note={t('reports.health.share', { percent: getSharePercent(customer.balance, receivable) })}
        />
      ))}
    />
  );
}

export function SlowerPayers({ customers }: { customers: Customer[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <CustomerSection
      title={t('reports.health.slower')}
      explanation={t(customers.length > 0 ? 'reports.health.slowerHint' : 'reports.health.noSlower')}
      rows={customers.map((customer) => (
        <DebtorRow
          key={customer.id}
          customer={customer}
          subtitle={t('reports.health.slowdown', { count: customer.slowdownDays ?? 0 })}
        />
      ))}
    />
  );
}

interface CustomerSectionProps {
  title: string;
  explanation: string;
  rows: ReactNode[];
}

function CustomerSection({ title, explanation, rows }: CustomerSectionProps): ReactNode {
  return (
    <>
      <Column>
        <SectionHeading title={title} />
        <Explanation>{explanation}</Explanation>
      </Column>
      {rows.length > 0 && <RowCard>{rows}</RowCard>}
    </>
  );
}
