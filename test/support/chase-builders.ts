import { getNoteChanges, type Note, type ReconciledAccount } from '@chukta/core';

export function buildNote(fields: Partial<Note> = {}): Note {
  return {
    id: 'note',
    companyId: 'company',
    customerId: 'customer',
    kind: 'Note',
    text: '',
    author: { userId: 'collector', name: 'Accounts desk' },
    createdAt: '2027-01-08T05:00:00.000Z',
    ...fields,
  };
}

/** Builds a promise that was made on 4 Jan 2027. */
export function buildPromiseNote(date: string, amount = 1000_00): Note {
  return buildNote({
    kind: 'Promise',
    promise: { date, amount, currency: 'INR' },
    createdAt: '2027-01-04T05:00:00.000Z',
  });
}

export function applyNote(account: ReconciledAccount, note: Note): ReconciledAccount {
  const changes = getNoteChanges(account.customer, note, 'Asia/Kolkata', { ...account, baseCurrency: 'INR' });
  return { ...account, customer: { ...account.customer, ...changes } };
}
