import { PERIOD_PRESETS, type ReportPeriod } from '@chukta/core';
import { compact, uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerPickerSheet } from '@/components/customers/CustomerPickerSheet';
import { DateField } from '@/components/ui/DateField';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { useLedgerCustomer } from '@/db/reports';
import { describeVoucherType } from '@/locales/describe-voucher-type';

import { describeDateError } from './date-error';
import { ChoiceChip, FilterChip } from './FilterChip';
import type { LedgerFilterState } from './use-ledger-filter';

const PERIOD_NAMES = [...PERIOD_PRESETS, 'all', 'custom'] as const;

interface LedgerFiltersProps extends Omit<LedgerFilterState, 'filter'> {
  voucherTypes: string[];
}

export function LedgerFilters({ choices, updateChoices, voucherTypes }: LedgerFiltersProps): ReactNode {
  const { t } = useTranslation();
  const typeOptions = uniq(compact([...voucherTypes, choices.voucherType])).map((value) => ({
    value,
    label: describeVoucherType(value),
  }));

  return (
    <Column>
      <CustomerFilter value={choices.customerId} onChange={(customerId) => updateChoices({ customerId })} />
      <Row gap="sm">
        <ChoiceChip
          label={t('reports.ledger.period')}
          options={PERIOD_NAMES.map((value) => ({ value, label: t(`reports.ledger.periods.${value}`) }))}
          value={choices.periodName}
          onChange={(periodName) => updateChoices({ periodName })}
        />
        <ChoiceChip
          label={t('reports.ledger.voucherType')}
          options={[{ value: null, label: t('reports.ledger.allTypes') }, ...typeOptions]}
          value={choices.voucherType}
          onChange={(voucherType) => updateChoices({ voucherType })}
        />
      </Row>
      {choices.periodName === 'custom' && (
        <PeriodFields value={choices.customPeriod} onChange={(customPeriod) => updateChoices({ customPeriod })} />
      )}
    </Column>
  );
}

interface FilterProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

function CustomerFilter({ value: customerId, onChange }: FilterProps<string | null>): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const customerName = useLedgerCustomer(customerId)?.name ?? t('reports.ledger.customer');

  return (
    <Row gap="xs">
      <FilterChip
        icon="search"
        label={t('reports.ledger.customer')}
        valueText={customerId === null ? t('reports.ledger.allCustomers') : customerName}
        onPress={() => setIsPickerOpen(true)}
      />
      {customerId !== null && (
        <IconButton icon="x" label={t('reports.ledger.clearCustomer')} onPress={() => onChange(null)} />
      )}
      {isPickerOpen && (
        <CustomerPickerSheet onSelect={({ id }) => onChange(id)} onClose={() => setIsPickerOpen(false)} />
      )}
    </Row>
  );
}

function PeriodFields({ value: period, onChange }: FilterProps<ReportPeriod>): ReactNode {
  const { t } = useTranslation();
  const orderError = period.endDate < period.startDate ? t('reports.ledger.endBeforeStart') : undefined;
  const errors = {
    startDate: describeDateError(period.startDate),
    endDate: describeDateError(period.endDate) ?? orderError,
  };

  return (
    <Row gap="sm" align="flex-start">
      {(['startDate', 'endDate'] as const).map((name) => (
        <Column key={name} isFlexible>
          <DateField
            label={t(`reports.ledger.${name}`)}
            value={period[name]}
            error={errors[name]}
            onChange={(date) => onChange({ ...period, [name]: date })}
          />
        </Column>
      ))}
    </Row>
  );
}
