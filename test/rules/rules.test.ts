import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { LANGUAGES, notificationKindSchema, type PushDevice } from '@chukta/core';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { memoize, omit } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { MEMBER_COLLECTIONS, SERVER_COMPANY_COLLECTIONS, SERVER_ROOT_COLLECTIONS } from '../support/collections';

/** Each is also a user ID, except `signedOut`. `otherOwner` owns company `b`; the rest relate to company `a`. */
const ACTORS = ['owner', 'collector', 'viewer', 'invited', 'removed', 'otherOwner', 'signedOut'] as const;
const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
type Actor = (typeof ACTORS)[number];
type Operation = (typeof OPERATIONS)[number];

interface Row {
  collection: string;
  id: string;
  /** The equality filter of the `list` query. */
  filter?: [field: string, value: string];
  /** Every actor and operation that this leaves out must be denied. */
  allowed: Partial<Record<Operation, Actor[]>>;
}

const MEMBERS: Actor[] = ['owner', 'collector', 'viewer'];

const ROWS: Row[] = [
  { collection: 'users', id: 'collector', allowed: { get: ['collector'], update: ['collector'] } },
  // The generic writes are no valid device. `a device document` below covers the valid ones.
  { collection: 'users/collector/devices', id: 'one', allowed: { delete: ['collector'] } },
  { collection: 'companies', id: 'a', filter: ['ownerId', 'owner'], allowed: { get: MEMBERS, update: ['owner'] } },
  { collection: 'memberships', id: 'a_owner', allowed: { get: ['owner'] } },
  {
    collection: 'memberships',
    id: 'a_invited',
    filter: ['companyId', 'a'],
    allowed: { get: ['owner'], list: ['owner'] },
  },
  {
    collection: 'memberships',
    id: 'a_viewer',
    filter: ['userId', 'viewer'],
    allowed: { get: ['owner', 'viewer'], list: ['viewer'] },
  },
  ...MEMBER_COLLECTIONS.map((name) => ({
    collection: `companies/a/${name}`,
    id: 'one',
    allowed: { get: MEMBERS, list: MEMBERS },
  })),
  ...SERVER_COMPANY_COLLECTIONS.map((name) => ({ collection: `companies/a/${name}`, id: 'one', allowed: {} })),
  ...SERVER_ROOT_COLLECTIONS.map((collection): Row => ({
    collection,
    id: 'one',
    filter: ['companyId', 'a'],
    allowed: {},
  })),
];

const DOCUMENTS: Record<string, object> = {
  ...Object.fromEntries(ROWS.map(({ collection, id }) => [`${collection}/${id}`, { companyId: 'a', name: 'Name' }])),
  'users/collector': { name: '', email: 'collector@example.com', phone: null },
  'users/owner': { name: '', email: 'owner@example.com', phone: null },
  'companies/a': { name: 'Meridian', taxId: null, ownerId: 'owner', baseCurrency: 'INR' },
  'memberships/a_owner': { companyId: 'a', userId: 'owner', role: 'Owner', status: 'Active' },
  'memberships/a_collector': { companyId: 'a', userId: 'collector', role: 'Collector', status: 'Active' },
  'memberships/a_viewer': { companyId: 'a', userId: 'viewer', role: 'Viewer', status: 'Active' },
  'memberships/a_invited': { companyId: 'a', userId: null, role: 'Collector', status: 'Invited' },
  'memberships/a_removed': { companyId: 'a', userId: 'removed', role: 'Collector', status: 'Removed' },
  'memberships/b_otherOwner': { companyId: 'b', userId: 'otherOwner', role: 'Owner', status: 'Active' },
};

const rules = readFileSync('firestore.rules', 'utf8');
let environment: RulesTestEnvironment;

const getClient = memoize((actor: Actor) =>
  (actor === 'signedOut' ? environment.unauthenticatedContext() : environment.authenticatedContext(actor)).firestore(),
);

function runOperation(actor: Actor, operation: Operation, row: Row): Promise<unknown> {
  const collection = getClient(actor).collection(row.collection);
  const operations = {
    get: () => collection.doc(row.id).get(),
    list: () => (row.filter ? collection.where(row.filter[0], '==', row.filter[1]) : collection).get(),
    create: () => collection.doc('new').set(DOCUMENTS[`${row.collection}/${row.id}`]!),
    update: () => collection.doc(row.id).update({ name: 'New name' }),
    delete: () => collection.doc(row.id).delete(),
  };
  return operations[operation]();
}

async function listAllowedActors(runAsActor: (actor: Actor) => Promise<unknown>): Promise<Actor[]> {
  const results = await Promise.allSettled(ACTORS.map(runAsActor));
  for (const result of results) {
    if (result.status === 'rejected' && result.reason.code !== 'permission-denied') throw result.reason;
  }
  return ACTORS.filter((_actor, index) => results[index]!.status === 'fulfilled');
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 13)}`,
    firestore: { rules },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    await Promise.all(Object.entries(DOCUMENTS).map(([path, document]) => database.doc(path).set(document)));
  });
});

afterAll(() => environment.cleanup());

describe.each(ROWS.map((row) => [`${row.collection}/${row.id}`, row] as const))('%s', (_path, row) => {
  it.each(OPERATIONS)('allows %s to the listed actors only', async (operation) => {
    expect(await listAllowedActors((actor) => runOperation(actor, operation, row))).toEqual(
      row.allowed[operation] ?? [],
    );
  });
});

it('has a row for every collection that the rules name', () => {
  const matchedNames = [...rules.matchAll(/match \/(?!databases)(\w+)/g)].map(([, name]) => name);
  const listedNames = /collection in \[(.*?)\]/s.exec(rules)![1]!.match(/\w+/g)!;

  expect(ROWS.map(({ collection }) => collection.split('/').at(-1))).toEqual(
    expect.arrayContaining([...matchedNames, ...listedNames]),
  );
});

it.each(MEMBER_COLLECTIONS)('denies a query over the %s of all companies', (name) =>
  assertFails(getClient('owner').collectionGroup(name).get()),
);

it.each<[Actor, string, object]>([
  ['viewer', 'memberships/a_viewer', { role: 'Owner' }],
  ['owner', 'memberships/a_viewer', { role: 'Collector' }],
  ['removed', 'memberships/a_removed', { status: 'Active' }],
  ['invited', 'memberships/a_invited', { status: 'Active', userId: 'invited' }],
  ['otherOwner', 'memberships/a_otherOwner', { companyId: 'a', userId: 'otherOwner', role: 'Owner', status: 'Active' }],
  ['owner', 'companies/a', { ownerId: 'viewer' }],
  ['owner', 'companies/a', { plan: 'paid' }],
  ['owner', 'companies/a', { name: 'Renamed', plan: 'paid' }],
  ['owner', 'companies/a', { baseCurrency: 'USD' }],
  ['owner', 'users/owner', { email: 'other@example.com' }],
  ['owner', 'users/owner', { phone: '+919876543210' }],
  ['owner', 'users/owner', { role: 'Owner' }],
  ['owner', 'users/owner', { name: 'Renamed', plan: 'paid' }],
  ['removed', 'users/removed', { name: 'A profile that the server did not create' }],
])('denies %s a server-only write to %s: %j', (actor, path, fields) =>
  assertFails(getClient(actor).doc(path).set(fields, { merge: true })),
);

it.each([
  ['a blank company name', 'companies/a', { name: '  ' }],
  ['a company name of 201 characters', 'companies/a', { name: 'x'.repeat(201) }],
  ['a tax ID of 31 characters', 'companies/a', { taxId: 'x'.repeat(31) }],
  ['a user name that is not text', 'users/owner', { name: 5 }],
])('denies %s', (_description, path, fields) => assertFails(getClient('owner').doc(path).update(fields)));

it.each(['29ABCDE1234F1Z5', null])('lets the Owner set taxId to %s', (taxId) =>
  assertSucceeds(getClient('owner').doc('companies/a').update({ taxId })),
);

describe('a device document', () => {
  const device: PushDevice = {
    id: 'phone',
    userId: 'owner',
    platform: 'ios',
    token: 'token',
    language: 'en',
    mutedKinds: notificationKindSchema.options,
    registeredAt: '2027-01-08T06:00:00.000Z',
  };

  function writeDevice(document: object, actor: Actor = 'owner') {
    return getClient(actor).doc('users/owner/devices/phone').set(document);
  }

  it('is written only by its user', async () => {
    expect(await listAllowedActors((actor) => writeDevice(device, actor))).toEqual(['owner']);
  });

  it.each(LANGUAGES)('takes the language %s', (language) => assertSucceeds(writeDevice({ ...device, language })));

  it.each(Object.keys(device) as (keyof PushDevice)[])('needs %s', (field) =>
    assertFails(writeDevice(omit(device, [field]))),
  );

  it.each([
    ['an unlisted field', { role: 'Owner' }],
    ['another userId', { userId: 'collector' }],
    ['another id', { id: 'tablet' }],
    ['an unknown language', { language: 'fr' }],
    ['an unknown platform', { platform: 'web' }],
    ['an unknown kind', { mutedKinds: ['Other'] }],
    ['a token of 1,025 characters', { token: 'x'.repeat(1025) }],
  ])('refuses %s', (_description, fields) => assertFails(writeDevice({ ...device, ...fields })));

  it('is refused for a user without a profile', () =>
    assertFails(
      getClient('removed')
        .doc('users/removed/devices/phone')
        .set({ ...device, userId: 'removed' }),
    ));

  it('is not found by a query over all users', () =>
    assertFails(getClient('owner').collectionGroup('devices').where('token', '==', 'token').get()));
});
