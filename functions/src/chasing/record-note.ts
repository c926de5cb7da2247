import {
  DomainError,
  getAuthorName,
  getCollectionPath,
  getDocumentPath,
  getFirstCountedDate,
  getNoteChanges,
  getPromiseStatus,
  isPromiseDateAllowed,
  MAX_PROMISE_DAYS,
  settlePromise,
  type CalendarDate,
  type CompanyCollections,
  type Customer,
  type Note,
} from '@chukta/core';

import { lockCompany, readCompanyState } from '../companies/company-state';
import { requireProfile } from '../profile/require-profile';
import type { Reader, Transaction } from '../runtime/database';
import { raiseRevision } from './raise-revision';

export async function loadAuthor(reader: Reader, userId: string): Promise<NonNullable<Note['author']>> {
  return { userId, name: getAuthorName(await requireProfile(reader, userId)) };
}

/** Stores `note` with its effect on the customer. It reads first, so it must precede the transaction's other writes. */
export async function recordNote(transaction: Transaction, note: Note): Promise<void> {
  const { companyId, customerId } = note;
  const customerPath = getDocumentPath(companyId, 'customers', customerId);
  const notePath = getDocumentPath(companyId, 'notes', note.id);
  const summary = await lockCompany(transaction, companyId);
  const [{ company, settings, today: date }, customer, storedNote] = await Promise.all([
    readCompanyState(transaction, companyId, new Date(note.createdAt)),
    transaction.getDocument(customerPath),
    transaction.getDocument(notePath),
  ]);
  if (!customer) throw new DomainError('customer-not-found', `customer ${customerId} does not exist`);
  // The client chooses `note.id`, and a note is never overwritten.
  if (storedNote) return;

  if (note.promise && !isPromiseDateAllowed(note.promise.date, date)) {
    const message = `promise.date ${note.promise.date} is not within ${MAX_PROMISE_DAYS} days from ${date}`;
    throw new DomainError('promise-date-invalid', message);
  }
  const records = {
    baseCurrency: company.baseCurrency,
    invoices: note.promise ? await listCountedRecords(transaction, customer, 'invoices', date) : [],
    payments: note.promise ? await listCountedRecords(transaction, customer, 'payments', date) : [],
  };
  const changes = getNoteChanges(customer, note, settings.timezone, records);
  // A promise that waited offline can have been paid before it arrives.
  Object.assign(changes, settlePromise(changes, records, customer.totals));

  if (changes.promise) closeEarlierPromise(transaction, customer, date);
  if (Object.keys(changes).length > 0) transaction.updateDocument(customerPath, changes);
  const isSuperseded = note.promise && !changes.promise;
  transaction.setDocument(notePath, isSuperseded ? { ...note, promiseStatus: 'Cancelled' } : note);
  raiseRevision(transaction, companyId, summary);
}

function listCountedRecords<Name extends 'invoices' | 'payments'>(
  reader: Reader,
  { companyId, id }: Customer,
  name: Name,
  promiseCreatedDate: CalendarDate,
): Promise<CompanyCollections[Name][]> {
  return reader.listDocuments({
    path: getCollectionPath(companyId, name),
    filters: [
      ['customerId', '==', id],
      ['date', '>=', getFirstCountedDate(promiseCreatedDate)],
    ],
    orderBy: [['date', 'desc']],
  });
}

/** The customer holds only the latest promise, so the one that it replaces leaves its last status on its note. */
function closeEarlierPromise(transaction: Transaction, customer: Customer, date: CalendarDate): void {
  const status = getPromiseStatus(customer, date);
  if (!customer.promise || !status) return;
  transaction.updateDocument(getDocumentPath(customer.companyId, 'notes', customer.promise.noteId), {
    promiseStatus: status === 'Open' ? 'Cancelled' : status,
  });
}
