import {
  calendarDateSchema,
  getMonth,
  getMonthPeriod,
  getPresetPeriod,
  type LedgerFilter,
  type PeriodPreset,
  type ReportPeriod,
} from '@chukta/core';
import { useState } from 'react';

import { useCompany } from '@/db/company-scope';

/** What the user has chosen. `customPeriod` can be incomplete or reversed while it is edited. */
interface LedgerChoices {
  customerId: string | null;
  voucherType: string | null;
  periodName: PeriodPreset | 'all' | 'custom';
  customPeriod: ReportPeriod;
}

export interface LedgerFilterState {
  choices: LedgerChoices;
  /** Keeps the last valid period while `choices.customPeriod` is invalid. */
  filter: LedgerFilter;
  updateChoices: (changes: Partial<LedgerChoices>) => void;
}

function isValidPeriod({ startDate, endDate }: ReportPeriod): boolean {
  return [startDate, endDate].every((date) => calendarDateSchema.safeParse(date).success) && startDate <= endDate;
}

export function useLedgerFilter(): LedgerFilterState {
  const { today } = useCompany();
  const [validCustomPeriod, setValidCustomPeriod] = useState({ ...getMonthPeriod(getMonth(today)), endDate: today });
  const [choices, setChoices] = useState<LedgerChoices>({
    customerId: null,
    voucherType: null,
    periodName: 'threeMonths',
    customPeriod: validCustomPeriod,
  });

  function updateChoices(changes: Partial<LedgerChoices>): void {
    setChoices((previous) => ({ ...previous, ...changes }));
    if (changes.customPeriod && isValidPeriod(changes.customPeriod)) setValidCustomPeriod(changes.customPeriod);
  }

  function getPeriod(): ReportPeriod | null {
    if (choices.periodName === 'all') return null;
    return choices.periodName === 'custom' ? validCustomPeriod : getPresetPeriod(choices.periodName, today);
  }

  const filter = { customerId: choices.customerId, voucherType: choices.voucherType, period: getPeriod() };
  return { choices, filter, updateChoices };
}
