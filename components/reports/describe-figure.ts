import {
  addDays,
  formatCalendarDate,
  getProjectedWeekPeriod,
  type CalendarDate,
  type ReportFigure,
} from '@chukta/core';
import { compact, isNil } from 'es-toolkit';

import { i18n } from '@/locales/i18n';

import { describeBucket, formatPeriod } from './labels';

/** Returns what narrows `figure`, such as its period, in the user's words. Empty when nothing does. */
export function describeFigureScope(figure: ReportFigure, today: CalendarDate): string {
  return compact(listScopeTexts(figure, today)).join(' · ');
}

function listScopeTexts(figure: ReportFigure, today: CalendarDate): (string | null | undefined)[] {
  switch (figure.type) {
    case 'sales':
    case 'collected':
    case 'paid':
      return [formatPeriod(figure)];
    case 'open':
      return [
        figure.bucket && describeBucket(figure.bucket),
        i18n.t('reports.records.asOf', { date: formatCalendarDate(figure.asOfDate ?? today) }),
      ];
    case 'due':
      return [i18n.t('reports.records.by', { date: formatCalendarDate(figure.endDate) })];
    case 'forecast':
      return [i18n.t('reports.records.by', { date: formatCalendarDate(addDays(today, figure.dayCount)) })];
    case 'projected':
      return isNil(figure.weekIndex) ? [] : [formatPeriod(getProjectedWeekPeriod(figure.weekIndex, today))];
    case 'reminders':
    case 'paidAfterReminder':
      return [
        figure.type === 'reminders' ? i18n.t(`reports.reminders.tallies.${figure.tally}`) : null,
        figure.channel && i18n.t(`reminders.channels.${figure.channel}`),
        i18n.t('reports.reminders.lastDays', { count: figure.dayCount }),
      ];
  }
}
