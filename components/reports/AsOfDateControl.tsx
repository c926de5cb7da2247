import { getPresetPeriod, type CalendarDate } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCompany } from '@/db/company-scope';

import { describeDateError } from './date-error';

interface AsOfDateControlProps {
  /** Null for today. */
  value: CalendarDate | null;
  /** Receives only valid dates. */
  onChange: (date: CalendarDate | null) => void;
}

export function AsOfDateControl({ value, onChange }: AsOfDateControlProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useCompany();
  const [typedDate, setTypedDate] = useState('');

  const describeError = (date: string): string | undefined =>
    describeDateError(date) ?? (date > today ? t('reports.ageing.futureDate') : undefined);

  function changeDate(date: string): void {
    setTypedDate(date);
    if (!describeError(date)) onChange(date);
  }

  return (
    <>
      <SegmentedControl
        label={t('reports.ageing.dateChoice')}
        options={[
          { value: false, label: t('reports.today') },
          { value: true, label: t('reports.ageing.pastDate') },
        ]}
        value={value !== null}
        onChange={(isPast) =>
          isPast ? changeDate(value ?? getPresetPeriod('lastMonth', today).endDate) : onChange(null)
        }
      />
      {value !== null && (
        <DateField
          label={t('reports.ageing.asOf')}
          value={typedDate}
          error={describeError(typedDate)}
          onChange={changeDate}
        />
      )}
    </>
  );
}
