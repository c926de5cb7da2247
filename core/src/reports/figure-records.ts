import { orderBy } from 'es-toolkit';
import { z } from 'zod';

import { AGEING_BUCKETS } from '../accounts/ageing';
import { calendarDateSchema } from '../dates/calendar-date';
import { idSchema } from '../entities/fields';
import { channelSchema } from '../entities/reminder';
import { sumsSchema } from '../entities/summary';
import { readAgeingRecords } from './ageing-records';
import { readPaidRecords } from './collections-report';
import { readDueRecords, readForecastRecords } from './forecast-report';
import { reportPeriodSchema } from './periods';
import { readProjectedRecords } from './projection-report';
import { readPaidAfterReminderRecords, readReminderRecords, reminderTallySchema } from './reminders-report';
import type { ReportContext } from './report-context';
import { reportRecordSchema, sumRecords, type ReportRecord } from './report-record';
import { readTurnoverRecords } from './sales-report';

// Numbers are coerced, because a figure also travels as the parameters of a route.
const dayCountSchema = z.coerce.number().int().min(1).max(90);
const weekIndexSchema = z.coerce.number().int().min(0).max(12);
const reminderScopeSchema = z.object({ dayCount: dayCountSchema, channel: channelSchema.nullish() });

/** Names a figure of a report. An absent field does not narrow it. */
export const reportFigureSchema = z.discriminatedUnion('type', [
  reportPeriodSchema.extend({ type: z.enum(['sales', 'collected']) }),
  reportPeriodSchema.extend({ type: z.literal('paid') }),
  z.object({
    type: z.literal('open'),
    asOfDate: calendarDateSchema.nullish(),
    bucket: z.enum(AGEING_BUCKETS).nullish(),
    customerId: idSchema.nullish(),
  }),
  z.object({ type: z.literal('due'), endDate: calendarDateSchema }),
  z.object({ type: z.literal('projected'), weekIndex: weekIndexSchema.nullish() }),
  z.object({ type: z.literal('forecast'), dayCount: dayCountSchema }),
  reminderScopeSchema.extend({ type: z.literal('reminders'), tally: reminderTallySchema }),
  reminderScopeSchema.extend({ type: z.literal('paidAfterReminder') }),
]);
export type ReportFigure = z.infer<typeof reportFigureSchema>;

export const figureRecordsSchema = z.object({
  total: z.object({ recordCount: z.int(), amountsByCurrency: sumsSchema }),
  /** The largest amount first, then the latest date. */
  rows: z.array(reportRecordSchema),
});
export type FigureRecords = z.infer<typeof figureRecordsSchema>;

/** A reminder's status changes without a new revision of the summary, which a cached result would miss. */
export function isFigureCacheable({ type }: ReportFigure): boolean {
  return type !== 'reminders' && type !== 'paidAfterReminder';
}

/** Reads the records that add up to `figure`. */
export async function readFigureRecords(context: ReportContext, figure: ReportFigure): Promise<FigureRecords> {
  const records = await readRecords(context, figure);
  return {
    total: { recordCount: records.length, amountsByCurrency: sumRecords(records) },
    rows: orderBy(records, [({ amount }) => amount ?? 0, 'date', 'id'], ['desc', 'desc', 'asc']),
  };
}

function readRecords(context: ReportContext, figure: ReportFigure): Promise<ReportRecord[]> {
  switch (figure.type) {
    case 'sales':
    case 'collected':
      return readTurnoverRecords(context, figure.type, figure);
    case 'paid':
      return readPaidRecords(context, figure);
    case 'open':
      return readAgeingRecords(context, figure, figure.asOfDate ?? null);
    case 'due':
      return readDueRecords(context, figure.endDate);
    case 'projected':
      return readProjectedRecords(context, figure.weekIndex ?? null);
    case 'forecast':
      return readForecastRecords(context, figure.dayCount);
    case 'reminders':
      return readReminderRecords(context, figure);
    case 'paidAfterReminder':
      return readPaidAfterReminderRecords(context, figure);
  }
}
