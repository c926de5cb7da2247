import {
  formatCalendarDate,
  MAX_ACCOUNT_RECORD_COUNT,
  SYNC_COLLECTIONS,
  type RejectedRecord,
  type SyncCollection,
  type SyncDeletion,
  type SyncRecords,
} from '@chukta/core';
import { lowerCase, partition, sumBy } from 'es-toolkit';

import { formatCount } from '../format-count';

type SentRecords = SyncRecords<SyncDeletion>;

const RECORD_NOUNS: Record<SyncCollection, [singular: string, plural: string]> = {
  customers: ['customer', 'customers'],
  invoices: ['invoice', 'invoices'],
  payments: ['payment', 'payments'],
  ledger: ['ledger entry', 'ledger entries'],
};

const FIELD_FAULTS: Record<string, string> = {
  required: 'is missing',
  'too-long': 'is too long',
  'amount-invalid': 'is not a number',
  'amount-negative': 'is negative',
  'amount-too-large': 'is too large',
  'amount-too-precise': 'has more than 2 decimals',
  'currency-invalid': 'is not a three-letter code',
  'date-invalid': 'is not a real date',
  'date-out-of-range': 'is too far in the past or the future',
};

const RECORD_FAULTS: Record<string, string> = {
  'customer-not-found': 'its customer is not in Chukta',
  'account-too-large': `its customer has reached the limit of ${MAX_ACCOUNT_RECORD_COUNT} invoices and payments`,
};

export function describeAccepted(records: SentRecords, rejected: RejectedRecord[], companyName: string): string {
  const rejectedKeys = new Set(rejected.map(({ collection, externalRef }) => `${collection}/${externalRef}`));
  const counts = SYNC_COLLECTIONS.map((collection) => {
    const accepted = records[collection].filter(({ externalRef }) => !rejectedKeys.has(`${collection}/${externalRef}`));
    const [deletions, upserts] = partition(accepted, (record) => 'deleted' in record);
    return { text: formatCount(upserts.length, ...RECORD_NOUNS[collection]), deletionCount: deletions.length };
  });
  const summary = `${companyName} accepted ${new Intl.ListFormat('en-IN').format(counts.map(({ text }) => text))}.`;
  const deletionCount = sumBy(counts, (count) => count.deletionCount);
  if (deletionCount === 0) return summary;
  return `${summary} Removed ${formatCount(deletionCount, 'record')} that the books no longer hold.`;
}

export function describeRejections(batch: SentRecords, rejected: RejectedRecord[]): string[] {
  return rejected.map((rejection) => `Rejected ${describeRecord(batch, rejection)}: ${describeReason(rejection)}.`);
}

/** Names the invoices and payments, or else the other records: `2 invoices and 1 payment updated`. */
export function describeChanges(records: SentRecords): string {
  const hasMoneyRecords = records.invoices.length + records.payments.length > 0;
  const collections: SyncCollection[] = hasMoneyRecords ? ['invoices', 'payments'] : ['customers', 'ledger'];
  const counts = collections
    .filter((collection) => records[collection].length > 0)
    .map((collection) => formatCount(records[collection].length, ...RECORD_NOUNS[collection]));
  return `${counts.join(' and ')} updated`;
}

function describeRecord(batch: SentRecords, { collection, externalRef }: RejectedRecord): string {
  const [noun] = RECORD_NOUNS[collection];
  const record = batch[collection].find((candidate) => candidate.externalRef === externalRef);
  if (!record || 'deleted' in record) return `${noun} ${externalRef ?? 'without a reference'}`;
  if ('name' in record) return `${noun} ${record.name}`;

  const customer = batch.customers.find((candidate) => candidate.externalRef === record.customerRef);
  const title = `${'number' in record ? `${noun} ${record.number}` : noun} of ${formatCalendarDate(record.date)}`;
  return customer && 'name' in customer ? `${title} for ${customer.name}` : title;
}

/** `reason` is `<field>: <cause>`, or a cause alone. */
function describeReason({ reason }: RejectedRecord): string {
  const [cause = '', field = 'value'] = reason.split(': ').reverse();
  const fieldFault = FIELD_FAULTS[cause];
  return fieldFault ? `its ${lowerCase(field)} ${fieldFault}` : (RECORD_FAULTS[cause] ?? reason);
}
