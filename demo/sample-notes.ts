import {
  addDays,
  getNoteChanges,
  getOverview,
  getPromiseStatus,
  reconcileAccount,
  type AccountContext,
  type Note,
  type ReconciledAccount,
} from '@chukta/core';
import { subHours } from 'date-fns/subHours';
import { orderBy, sortBy } from 'es-toolkit';

interface SampleNote extends Pick<Note, 'kind' | 'text' | 'author'> {
  daysAgo: number;
  /** For a promise: the days from today to its date. */
  dueInDays?: number;
}

type NoteContext = AccountContext & { now: Date; timezone: string };

export interface NotedAccount {
  account: ReconciledAccount;
  notes: Note[];
}

const OWNER = { userId: 'demo-owner', name: 'Demo owner' };
const COLLECTOR = { userId: 'demo-collector', name: 'Demo collector' };
/** No sample note is older. A customer who has paid since then gets none, because it could contradict the payment. */
const MAX_NOTE_AGE_DAYS = 9;

/** Each list goes to one overdue customer, from the largest overdue amount down. */
const SAMPLE_NOTE_LISTS: SampleNote[][] = [
  [
    {
      kind: 'Spoke',
      daysAgo: 5,
      author: COLLECTOR,
      text: 'Their director signs cheques on Fridays. Asked for a statement.',
    },
  ],
  [
    { kind: 'NoAnswer', daysAgo: 9, author: COLLECTOR, text: '' },
    { kind: 'Promise', daysAgo: 6, dueInDays: -2, author: OWNER, text: 'Will pay by NEFT once their client pays.' },
  ],
  [{ kind: 'Promise', daysAgo: 0, dueInDays: 3, author: COLLECTOR, text: 'The cheque is ready for signature.' }],
  [{ kind: 'Dispute', daysAgo: 4, author: OWNER, text: 'Two cartons arrived damaged.' }],
  [{ kind: 'Query', daysAgo: 1, author: null, text: 'Please send the delivery challan for the oldest invoice.' }],
  [{ kind: 'SaysPaid', daysAgo: 0, author: COLLECTOR, text: 'Sent by RTGS yesterday evening.' }],
];

/** Returns `accounts`, some of them with the calls, promises and dispute of the last few days. */
export function addSampleNotes(accounts: ReconciledAccount[], context: NoteContext): NotedAccount[] {
  const firstDate = addDays(context.today, -MAX_NOTE_AGE_DAYS);
  const candidates = accounts.filter(
    (account) =>
      getOverdueAmount(account, context) > 0 &&
      account.invoices.every(({ currency }) => currency === context.baseCurrency) &&
      account.payments.every(({ date }) => date < firstDate),
  );
  const ranked = orderBy(candidates, [(account) => getOverdueAmount(account, context)], ['desc']);

  return accounts.map((account) => {
    const samples = SAMPLE_NOTE_LISTS[ranked.indexOf(account)] ?? [];
    return samples.reduce<NotedAccount>((noted, sample) => applySampleNote(noted, sample, context), {
      account,
      notes: [],
    });
  });
}

function getOverdueAmount({ customer }: ReconciledAccount, { today }: NoteContext): number {
  return getOverview(customer.totals, today).overdue.amount;
}

function applySampleNote({ account, notes }: NotedAccount, sample: SampleNote, context: NoteContext): NotedAccount {
  const { daysAgo, dueInDays, ...fields } = sample;
  const { companyId, baseCurrency, today, timezone, now } = context;
  const note: Note = {
    ...fields,
    id: `${account.customer.id}-note-${notes.length}`,
    companyId,
    customerId: account.customer.id,
    createdAt: subHours(now, 24 * daysAgo).toISOString(),
  };
  if (dueInDays !== undefined) {
    note.promise = {
      date: addDays(today, dueInDays),
      amount: getOverdueAmount(account, context),
      currency: baseCurrency,
    };
  }

  if (note.kind === 'Dispute') {
    const [oldest] = sortBy(
      account.invoices.filter(({ isOpen }) => isOpen),
      ['dueDate'],
    );
    const dispute = { reason: note.text, date: addDays(today, -daysAgo) };
    const invoices = account.invoices.map((invoice) => (invoice === oldest ? { ...invoice, dispute } : invoice));
    return {
      account: reconcileAccount({ ...account, invoices }, context),
      notes: [...notes, { ...note, invoiceNumber: oldest?.number }],
    };
  }

  const customer = {
    ...account.customer,
    ...getNoteChanges(account.customer, note, timezone, { ...account, baseCurrency }),
  };
  // The daily run would have stored the status.
  const promiseStatus = getPromiseStatus(customer, today) ?? undefined;
  return { account: { ...account, customer: { ...customer, promiseStatus } }, notes: [...notes, note] };
}
