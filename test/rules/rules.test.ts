import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, it } from 'vitest';

const DOCUMENTS = {
  'users/owner': { name: '', email: 'owner@example.com' },
  'companies/a': { name: 'Meridian', taxId: null, ownerId: 'owner' },
  'companies/a/invoices/one': { balance: 100 },
  'companies/a/secrets/connector': { deviceTokenHash: 'hash' },
  'memberships/a_owner': { companyId: 'a', userId: 'owner', role: 'Owner', status: 'Active' },
  'memberships/a_viewer': { companyId: 'a', userId: 'viewer', role: 'Viewer', status: 'Active' },
  'memberships/a_removed': { companyId: 'a', userId: 'removed', role: 'Viewer', status: 'Removed' },
  'signInChallenges/one': { codeHash: 'hash' },
};
let environment: RulesTestEnvironment;

function getReference(userId: string, path: string) {
  return environment.authenticatedContext(userId).firestore().doc(path);
}

beforeAll(async () => {
  setLogLevel('silent');
  const firestore = { rules: readFileSync('firestore.rules', 'utf8') };
  environment = await initializeTestEnvironment({ projectId: `demo-${randomUUID().slice(0, 13)}`, firestore });
  await environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    for (const [path, document] of Object.entries(DOCUMENTS)) await database.doc(path).set(document);
  });
});

afterAll(() => environment.cleanup());

it('lets an active member read an invoice', () =>
  assertSucceeds(getReference('viewer', 'companies/a/invoices/one').get()));

it.each([
  ['removed', 'companies/a/invoices/one'],
  ['outsider', 'companies/a/invoices/one'],
  ['viewer', 'users/owner'],
  ['viewer', 'memberships/a_owner'],
  ['owner', 'companies/a/secrets/connector'],
  ['owner', 'signInChallenges/one'],
])('does not let %s read %s', (userId, path) => assertFails(getReference(userId, path).get()));

it.each(['users/owner', 'companies/a'])('lets the owner of %s rename it', (path) =>
  assertSucceeds(getReference('owner', path).update({ name: 'New name' })),
);

it.each([
  ['viewer', 'companies/a', { name: 'Other name' }],
  ['viewer', 'memberships/a_viewer', { role: 'Owner' }],
  ['owner', 'companies/a', { plan: 'paid' }],
  ['owner', 'companies/a', { ownerId: 'viewer' }],
  ['owner', 'companies/a/invoices/one', { balance: 0 }],
  ['owner', 'users/owner', { email: 'other@example.com' }],
])('does not let %s update %s with %o', (userId, path, fields) =>
  assertFails(getReference(userId, path).update(fields)),
);
