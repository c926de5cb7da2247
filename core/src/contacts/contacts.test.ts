import { describe, expect, it } from 'vitest';

import { buildContact } from '@/test/support/builders';

import { normalizeMobile } from './addresses';
import { electPrimaryContacts, mergeSyncedContacts } from './contact-list';

describe('normalizeMobile', () => {
  it.each(['98765 43210', '098765-43210', '+91 98765 43210', '919876543210'])('stores %s as E.164', (text) => {
    expect(normalizeMobile(text)).toBe('+919876543210');
  });

  it('returns null for too few digits', () => {
    expect(normalizeMobile('98765')).toBeNull();
  });
});

describe('mergeSyncedContacts', () => {
  const synced = buildContact({ source: 'Sync' });

  it('drops a synced contact that the books no longer hold', () => {
    expect(mergeSyncedContacts([synced], [])).toEqual([]);
  });

  it('keeps a user’s edit of a synced contact', () => {
    const edited = buildContact({ value: 'edited@example.com' });

    expect(mergeSyncedContacts([edited], [synced])).toEqual([edited]);
  });

  it('does not restore a removed contact', () => {
    expect(mergeSyncedContacts([buildContact({ isRemoved: true })], [synced])).toMatchObject([{ isRemoved: true }]);
  });

  it('keeps an unsubscribed contact that the books dropped', () => {
    expect(mergeSyncedContacts([{ ...synced, isUnsubscribed: true }], [])).toMatchObject([{ isUnsubscribed: true }]);
  });

  it('does not repeat an address that a user already added', () => {
    expect(mergeSyncedContacts([buildContact({ id: 'typed' })], [synced])).toMatchObject([{ id: 'typed' }]);
  });
});

describe('electPrimaryContacts', () => {
  it('keeps the present primary contact', () => {
    const contacts = [buildContact({ id: 'first' }), buildContact({ id: 'second', primary: true })];

    expect(electPrimaryContacts(contacts)).toMatchObject([{ primary: false }, { primary: true }]);
  });

  it('replaces a removed primary contact', () => {
    const contacts = [buildContact({ id: 'first', primary: true, isRemoved: true }), buildContact({ id: 'second' })];

    expect(electPrimaryContacts(contacts)).toMatchObject([{ primary: false }, { primary: true }]);
  });
});
