import {
  formatCalendarDate,
  type AgeingBucket,
  type CalendarDate,
  type CalendarMonth,
  type Grade,
  type ReportPeriod,
  type ReportRecord,
} from '@chukta/core';

import { i18n } from '@/locales/i18n';

export function formatMonth(month: CalendarMonth, pattern = 'MMMM yyyy'): string {
  return formatCalendarDate(`${month}-01`, pattern);
}

export function formatShortDate(date: CalendarDate): string {
  return formatCalendarDate(date, 'd MMM');
}

export function formatPeriod(
  { startDate, endDate }: ReportPeriod,
  formatDate: (date: CalendarDate) => string = formatCalendarDate,
): string {
  return i18n.t('reports.dateRange', { start: formatDate(startDate), end: formatDate(endDate) });
}

export function describeBucket(bucket: AgeingBucket): string {
  const range = i18n.t(`common.buckets.${bucket}`);
  return bucket === 'notDue' ? range : i18n.t('reports.ageing.bucketDays', { range });
}

export function describeGrade(grade: Grade | null): string {
  return grade ? i18n.t('reports.health.grade', { grade }) : i18n.t('reports.health.noGrade');
}

export function describeRecordKind(kind: ReportRecord['kind']): string {
  if (kind === 'Sale' || kind === 'Opening' || kind === 'Reversal') return i18n.t(`invoices.kinds.${kind}`);
  if (kind === 'Receipt' || kind === 'CreditNote' || kind === 'Adjustment') return i18n.t(`payments.kinds.${kind}`);
  return i18n.t(`reminders.channels.${kind}`);
}
