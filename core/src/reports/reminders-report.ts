import { groupBy } from 'es-toolkit';
import { z } from 'zod';

import { addDays, countDaysBetween, type CalendarDate } from '../dates/calendar-date';
import { getDateInTimeZone } from '../dates/time-zone';
import { CHANNELS, channelSchema, type Channel, type Reminder } from '../entities/reminder';
import { sumsSchema } from '../entities/summary';
import { getCollectionPath } from '../storage/paths';
import { sumAmountsByCurrency } from './currency-sums';
import { getTrailingPeriod, isInPeriod } from './periods';
import { createPeriodQuery } from './read-records';
import type { ReportContext } from './report-context';
import { toReportRecord, type ReportRecord } from './report-record';

export const PAID_AFTER_REMINDER_DAY_COUNT = 7;

export const reminderTallySchema = z.enum(['sent', 'delivered', 'failed']);
type ReminderTally = z.infer<typeof reminderTallySchema>;

const STATUSES_BY_TALLY: Record<ReminderTally, Reminder['status'][]> = {
  sent: ['Sent', 'Delivered'],
  delivered: ['Delivered'],
  failed: ['Failed'],
};

const reminderFiguresSchema = z.object({
  sent: z.int(),
  /** The part of `sent` whose delivery the provider confirmed. */
  delivered: z.int(),
  failed: z.int(),
  paidByCurrency: sumsSchema,
});
export type ReminderFigures = z.infer<typeof reminderFiguresSchema>;

export const remindersReportSchema = z.object({
  total: reminderFiguresSchema,
  channels: z.array(reminderFiguresSchema.extend({ channel: channelSchema })),
});
export type RemindersReport = z.infer<typeof remindersReportSchema>;

/** `date` is `createdAt` in the company's time zone. */
type DatedReminder = Reminder & { date: CalendarDate };

interface ReminderActivity {
  reminders: DatedReminder[];
  /** Each receipt that followed a sent reminder, once, with the channel of the latest reminder before it. */
  receipts: { channel: Channel; record: ReportRecord }[];
}

export async function readRemindersReport(context: ReportContext, dayCount: number): Promise<RemindersReport> {
  const activity = await readActivity(context, dayCount);
  return {
    total: getFigures(activity),
    channels: CHANNELS.map((channel) => ({ channel, ...getFigures(filterByChannel(activity, channel)) })),
  };
}

export async function readReminderRecords(
  context: ReportContext,
  { dayCount, channel, tally }: { dayCount: number; channel?: Channel | null; tally: ReminderTally },
): Promise<ReportRecord[]> {
  const { reminders } = filterByChannel(await readActivity(context, dayCount), channel);
  return filterByTally(reminders, tally).map((reminder) => ({
    id: `reminder/${reminder.id}`,
    entity: 'reminder',
    entityId: reminder.id,
    kind: reminder.channel,
    customerId: reminder.customerId,
    customerName: reminder.customerName,
    reference: null,
    date: reminder.date,
    amount: null,
    currency: context.baseCurrency,
    daysToPay: null,
  }));
}

export async function readPaidAfterReminderRecords(
  context: ReportContext,
  { dayCount, channel }: { dayCount: number; channel?: Channel | null },
): Promise<ReportRecord[]> {
  return filterByChannel(await readActivity(context, dayCount), channel).receipts.map(({ record }) => record);
}

async function readActivity(context: ReportContext, dayCount: number): Promise<ReminderActivity> {
  const { reader, companyId, baseCurrency, timezone, today } = context;
  const period = getTrailingPeriod(today, dayCount);
  const [recentReminders, payments] = await Promise.all([
    reader.listDocuments({
      path: getCollectionPath(companyId, 'reminders'),
      // East of Greenwich, the period starts on the previous UTC date.
      filters: [['createdAt', '>=', addDays(period.startDate, -1)]],
      orderBy: [['createdAt', 'desc']],
    }),
    reader.listDocuments(createPeriodQuery(getCollectionPath(companyId, 'payments'), period)),
  ]);

  const reminders = recentReminders
    .map((reminder) => ({ ...reminder, date: getDateInTimeZone(reminder.createdAt, timezone) }))
    .filter(({ date }) => isInPeriod(date, period));
  const sentByCustomerId = groupBy(filterByTally(reminders, 'sent'), ({ customerId }) => customerId);
  const receipts = payments
    .filter(({ kind }) => kind === 'Receipt')
    .flatMap((receipt) => {
      const reminder = sentByCustomerId[receipt.customerId]?.find(({ date }) => date <= receipt.date);
      if (!reminder || countDaysBetween(reminder.date, receipt.date) > PAID_AFTER_REMINDER_DAY_COUNT) return [];
      return [{ channel: reminder.channel, record: toReportRecord(receipt, baseCurrency) }];
    });
  return { reminders, receipts };
}

function getFigures({ reminders, receipts }: ReminderActivity): ReminderFigures {
  const records = receipts.map(({ record }) => record);
  return {
    sent: filterByTally(reminders, 'sent').length,
    delivered: filterByTally(reminders, 'delivered').length,
    failed: filterByTally(reminders, 'failed').length,
    paidByCurrency: sumAmountsByCurrency(records, ({ amount }) => amount ?? 0),
  };
}

function filterByTally(reminders: DatedReminder[], tally: ReminderTally): DatedReminder[] {
  return reminders.filter(({ status }) => STATUSES_BY_TALLY[tally].includes(status));
}

function filterByChannel(activity: ReminderActivity, channel?: Channel | null): ReminderActivity {
  if (!channel) return activity;
  return {
    reminders: activity.reminders.filter((reminder) => reminder.channel === channel),
    receipts: activity.receipts.filter((receipt) => receipt.channel === channel),
  };
}
