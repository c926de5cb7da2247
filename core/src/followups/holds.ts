import { subHours } from 'date-fns/subHours';
import { z } from 'zod';

import { getNetBalance } from '../accounts/overview';
import { isSaysPaidActive } from '../chasing/notes';
import { getPromiseStatus } from '../chasing/promises';
import type { CalendarDate } from '../dates/calendar-date';
import type { Instant } from '../dates/time-zone';
import type { Activity } from '../entities/activity';
import type { Connector } from '../entities/connector';
import type { Contact } from '../entities/contact';
import type { Customer } from '../entities/customer';
import type { Channel } from '../entities/reminder';
import { listUsableChannels } from '../reminders/recipients';
import { getSingletonPath } from '../storage/paths';
import type { DocumentReader } from '../storage/query';

const MAX_SYNC_AGE_HOURS = 72;
const MAX_IMPORT_AGE_HOURS = 7 * 24;

/** When several holds apply, the first is shown. */
const customerHoldSchema = z.enum([
  'paused',
  'promised',
  'says-paid',
  'no-contact',
  'sync-unfinished',
  'import-unfinished',
  'reconciling',
  'unallocated-money',
  'books-differ',
  'sync-old',
  'import-old',
]);
type CustomerHold = z.infer<typeof customerHoldSchema>;

export const holdSchema = z.enum([...customerHoldSchema.options, 'daily-limit']);
export type Hold = z.infer<typeof holdSchema>;

export interface HoldContext {
  now: Date;
  /** The date on which the message would be sent. */
  today: CalendarDate;
  /** The channels on which automation may send. */
  channels: Channel[];
  connector: Pick<Connector, 'lastSyncAt' | 'isSyncing'> | null;
  activity: Activity | null;
}

interface HoldSubject {
  customer: Customer;
  contacts: Contact[];
}

const HOLD_RULES: Record<CustomerHold, (subject: HoldSubject, context: HoldContext) => boolean> = {
  paused: ({ customer }) => customer.automationPaused,
  promised: ({ customer }, { today }) => getPromiseStatus(customer, today) === 'Open',
  'says-paid': ({ customer }, { today }) => isSaysPaidActive(customer, today),
  'no-contact': ({ contacts }, { channels }) => listUsableChannels(contacts, channels).length === 0,
  'sync-unfinished': ({ customer }, { connector }) => customer.origin !== 'Entry' && connector?.isSyncing === true,
  'import-unfinished': ({ customer }, { activity }) => customer.source === 'Manual' && activity?.isImporting === true,
  reconciling: ({ customer }) => customer.isReconciling,
  'unallocated-money': ({ customer }) => customer.totals.unmatchedPaymentCount > 0,
  'books-differ': ({ customer }) => hasBooksMismatch(customer),
  'sync-old': ({ customer }, { connector, now }) =>
    (customer.origin === 'Live' || customer.origin === 'File') &&
    !isRecent(connector?.lastSyncAt, MAX_SYNC_AGE_HOURS, now),
  'import-old': ({ customer }, { activity, now }) =>
    customer.origin === 'Import' &&
    !isRecent(activity?.lastImportAt, MAX_IMPORT_AGE_HOURS, now) &&
    !isRecent(activity?.lastPaymentEnteredAt, MAX_IMPORT_AGE_HOURS, now),
};

/** Returns why automation must not write to the customer now, or null. A hold uses up no step. */
export function findHold(subject: HoldSubject, context: HoldContext): Hold | null {
  return customerHoldSchema.options.find((hold) => HOLD_RULES[hold](subject, context)) ?? null;
}

export async function loadHoldSources(
  reader: DocumentReader,
  companyId: string,
): Promise<Pick<HoldContext, 'connector' | 'activity'>> {
  const [connector, activity] = await Promise.all([
    reader.getDocument(getSingletonPath(companyId, 'connector')),
    reader.getDocument(getSingletonPath(companyId, 'activity')),
  ]);
  return { connector, activity };
}

export function hasBooksMismatch(customer: Customer): boolean {
  return customer.closingBalance !== null && customer.closingBalance !== getNetBalance(customer);
}

function isRecent(instant: Instant | null | undefined, maxAgeHours: number, now: Date): boolean {
  return typeof instant === 'string' && instant > subHours(now, maxAgeHours).toISOString();
}
