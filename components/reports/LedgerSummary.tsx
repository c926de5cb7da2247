import { toBaseTotal, type LedgerTotals, type Sums } from '@chukta/core';
import { uniqBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PairedBarChart } from '@/components/charts/PairedBarChart';
import { Card, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { CHART_COLOR } from '@/constants/colors';
import { useCompany } from '@/db/company-scope';
import type { Loadable } from '@/db/loadable';
import { useColors } from '@/hooks/use-theme';

import { Figure, FigureGroup } from './Figure';
import { formatMonth } from './labels';
import { useMoneyFormats } from './use-money-formats';

/** The entries load apart from their totals, so a failure here leaves the list usable. */
export function LedgerSummary({ source }: { source: Loadable<LedgerTotals> }): ReactNode {
  const { t } = useTranslation();
  const totals = source.data;
  if (totals) return totals.entryCount > 0 || totals.balances ? <TotalsCard totals={totals} /> : null;
  if (source.hasFailed) {
    const action = { label: t('common.tryAgain'), onPress: (): void => void source.refresh() };
    return <Notice tone="warning" icon="cloud-off" message={t('reports.ledger.totalsFailed')} action={action} />;
  }
  return (
    <Skeleton>
      <SkeletonBlock height={290} />
    </Skeleton>
  );
}

function TotalsCard({ totals }: { totals: LedgerTotals }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { baseCurrency } = useCompany().company;
  const { formatCompactAmount } = useMoneyFormats();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const { months, balances } = totals;
  const repeatsMonthName = uniqBy(months, ({ month }) => formatMonth(month, 'MMM')).length < months.length;
  const selected = selectedIndex === null ? undefined : months[selectedIndex];
  const amounts = {
    debit: formatCompactAmount(selected?.debit ?? totals.debitByCurrency[baseCurrency] ?? 0),
    credit: formatCompactAmount(selected?.credit ?? totals.creditByCurrency[baseCurrency] ?? 0),
  };
  const summary = selected
    ? t('reports.ledger.monthSummary', { month: formatMonth(selected.month), ...amounts })
    : t('reports.ledger.summary', { count: totals.entryCount, ...amounts });

  return (
    <Card gap="md">
      <Text weight="medium">{summary}</Text>
      {months.length > 0 && (
        <PairedBarChart
          summary={summary}
          labels={months.map(({ month }) => formatMonth(month, repeatsMonthName ? 'MMM yy' : 'MMM'))}
          series={[
            { name: t('reports.ledger.debit'), color: CHART_COLOR, values: months.map(({ debit }) => debit) },
            { name: t('reports.ledger.credit'), color: colors.info, values: months.map(({ credit }) => credit) },
          ]}
          formatTick={formatCompactAmount}
          selectedIndex={selected ? selectedIndex : null}
          onSelect={setSelectedIndex}
          height={116}
        />
      )}
      <Divider />
      <FigureGroup>
        <LedgerFigure label={t('reports.ledger.debit')} amountsByCurrency={totals.debitByCurrency} />
        <LedgerFigure label={t('reports.ledger.credit')} amountsByCurrency={totals.creditByCurrency} />
        {balances && <LedgerFigure label={t('reports.ledger.opening')} amountsByCurrency={balances.opening} />}
        {balances && <LedgerFigure label={t('reports.ledger.closing')} amountsByCurrency={balances.closing} />}
      </FigureGroup>
    </Card>
  );
}

function LedgerFigure({ label, amountsByCurrency }: { label: string; amountsByCurrency: Sums }): ReactNode {
  const { formatExactAmount } = useMoneyFormats();
  const { amount, unconverted } = toBaseTotal(amountsByCurrency, useCompany().company.baseCurrency);
  return <Figure label={label} value={formatExactAmount(amount)} unconverted={unconverted} />;
}
