import { pick } from 'es-toolkit';

import { addDays, type CalendarDate } from '../dates/calendar-date';
import type { NotificationEvent } from '../entities/notification';
import type { Payment } from '../entities/payment';
import type { SyncMessage } from '../sync/message';
import type { SyncDeletion, SyncPayment } from '../sync/records';

/** An older receipt that arrives for the first time is history, such as an earlier year's export. */
const MAX_RECEIPT_AGE_DAYS = 45;
const MAX_LISTED_PAYMENT_COUNT = 10;

type PaymentReceivedEvent = Extract<NotificationEvent, { kind: 'PaymentReceived' }>;

/** What a company's latest sync has brought so far. */
export interface SyncReceipts extends Pick<SyncMessage, 'origin' | 'hasMore'> {
  isFirstSync: boolean;
  event: PaymentReceivedEvent | null;
}

/** Returns whether `message` belongs to a first reading of the books, in which every record is new to the server. */
export function belongsToFirstSync(
  message: Pick<SyncMessage, 'origin' | 'replacesAccounts'>,
  latest: SyncReceipts | null,
): boolean {
  if (!latest || message.replacesAccounts || message.origin !== latest.origin) return true;
  return latest.hasMore && latest.isFirstSync;
}

/** Leaves out deletions, credit notes and adjustments, which bring no money. */
export function listRecentReceiptRefs(payments: (SyncPayment | SyncDeletion)[], today: CalendarDate): string[] {
  const earliestDate = addDays(today, -MAX_RECEIPT_AGE_DAYS);
  return payments
    .filter(
      (payment) => !('deleted' in payment) && (payment.kind ?? 'Receipt') === 'Receipt' && payment.date >= earliestDate,
    )
    .map(({ externalRef }) => externalRef);
}

/** Adds a batch's new `receipts` to the `event` of the same sync's earlier batches. */
export function addReceiptsToEvent(
  event: PaymentReceivedEvent | null,
  receipts: Payment[],
): PaymentReceivedEvent | null {
  if (receipts.length === 0) return event;
  const payments = receipts.map((receipt) => pick(receipt, ['id', 'customerName', 'amount', 'currency']));
  return {
    kind: 'PaymentReceived',
    paymentCount: (event?.paymentCount ?? 0) + payments.length,
    payments: [...(event?.payments ?? []), ...payments].slice(0, MAX_LISTED_PAYMENT_COUNT),
  };
}
