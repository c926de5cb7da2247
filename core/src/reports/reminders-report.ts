import { groupBy } from 'es-toolkit';
import { z } from 'zod';

import { addDays, countDaysBetween, type CalendarDate } from '../dates/calendar-date';
import { getDateInTimeZone } from '../dates/time-zone';
import { CHANNELS, channelSchema, type Channel, type Reminder } from '../entities/reminder';
import { sumsSchema } from '../entities/summary';
import { getCollectionPath } from '../storage/paths';
import { getTrailingPeriod, isInPeriod, type ReportPeriod } from './periods';
import { readRecordsOfKind } from './read-records';
import type { ReportContext } from './report-context';
import { sumRecords, toReportRecord, type ReportRecord } from './report-record';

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
    channels: CHANNELS.map((channel) => ({ channel, ...getFigures(activity, channel) })),
  };
}

export async function readReminderRecords(
  context: ReportContext,
  { dayCount, channel, tally }: { dayCount: number; channel?: Channel | null; tally: ReminderTally },
): Promise<ReportRecord[]> {
  const reminders = filterByChannel(await readReminders(context, getTrailingPeriod(context.today, dayCount)), channel);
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
  const { receipts } = await readActivity(context, dayCount);
  return filterByChannel(receipts, channel).map(({ record }) => record);
}

/** Reads the reminders of `period`, newest first. */
async function readReminders(
  { reader, companyId, timezone }: ReportContext,
  period: ReportPeriod,
): Promise<DatedReminder[]> {
  const reminders = await reader.listDocuments({
    path: getCollectionPath(companyId, 'reminders'),
    // East of Greenwich, the period starts on the previous UTC date.
    filters: [['createdAt', '>=', addDays(period.startDate, -1)]],
    orderBy: [['createdAt', 'desc']],
  });
  return reminders
    .map((reminder) => ({ ...reminder, date: getDateInTimeZone(reminder.createdAt, timezone) }))
    .filter(({ date }) => isInPeriod(date, period));
}

async function readActivity(context: ReportContext, dayCount: number): Promise<ReminderActivity> {
  const period = getTrailingPeriod(context.today, dayCount);
  const [reminders, periodReceipts] = await Promise.all([
    readReminders(context, period),
    readRecordsOfKind(context, 'payments', 'Receipt', period),
  ]);

  const sentByCustomerId = groupBy(filterByTally(reminders, 'sent'), ({ customerId }) => customerId);
  const receipts = periodReceipts.flatMap((receipt) => {
    const reminder = sentByCustomerId[receipt.customerId]?.find(({ date }) => date <= receipt.date);
    if (!reminder || countDaysBetween(reminder.date, receipt.date) > PAID_AFTER_REMINDER_DAY_COUNT) return [];
    return [{ channel: reminder.channel, record: toReportRecord(receipt, context.baseCurrency) }];
  });
  return { reminders, receipts };
}

function getFigures(activity: ReminderActivity, channel?: Channel): ReminderFigures {
  const reminders = filterByChannel(activity.reminders, channel);
  const receipts = filterByChannel(activity.receipts, channel);
  return {
    sent: filterByTally(reminders, 'sent').length,
    delivered: filterByTally(reminders, 'delivered').length,
    failed: filterByTally(reminders, 'failed').length,
    paidByCurrency: sumRecords(receipts.map(({ record }) => record)),
  };
}

function filterByTally(reminders: DatedReminder[], tally: ReminderTally): DatedReminder[] {
  return reminders.filter(({ status }) => STATUSES_BY_TALLY[tally].includes(status));
}

function filterByChannel<T extends { channel: Channel }>(items: T[], channel?: Channel | null): T[] {
  return items.filter((item) => !channel || item.channel === channel);
}
