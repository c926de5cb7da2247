import { describe, expect, it } from 'vitest';

import { buildAccount } from '@/test/support/builders';
import { applyNote, buildNote, buildPromiseNote } from '@/test/support/chase-builders';

describe('a note of 2 Jan that waited offline', () => {
  const createdAt = '2027-01-02T05:00:00.000Z';

  it.each(['SaysPaid', 'HoldEnded'] as const)('of kind %s leaves the hold of a later "Says already paid"', (kind) => {
    const account = applyNote(buildAccount(), buildNote({ kind: 'SaysPaid' }));

    expect(applyNote(account, buildNote({ kind, createdAt })).customer.saysPaidUntil).toBe('2027-01-11');
  });

  it('of kind HoldEnded leaves a later promise open', () => {
    const account = applyNote(buildAccount(), buildPromiseNote('2027-01-20'));

    expect(applyNote(account, buildNote({ kind: 'HoldEnded', createdAt })).customer.promiseStatus).toBe('Open');
  });
});

it('ends the hold of "Says already paid" on the same day', () => {
  const account = applyNote(buildAccount(), buildNote({ kind: 'SaysPaid' }));

  expect(applyNote(account, buildNote({ kind: 'HoldEnded' })).customer.saysPaidUntil).toBeNull();
});
