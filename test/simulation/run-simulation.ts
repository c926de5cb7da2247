import { range } from 'es-toolkit';

import { createHashedId } from '@/functions/src/runtime/hashing';
import { runScheduledJobs } from '@/functions/src/scheduler/run-scheduled-jobs';

import { buildSyncCustomer } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';
import type { TestServer } from '../support/test-server';
import { editByHand, matchByHand, remindByHand, syncBooks } from './actors';
import { BooksModel } from './books-model';
import { FaultyCloud } from './faulty-cloud';
import { assertInvariants, assertNoReminderQueued } from './invariants';
import { Random } from './random';
import { MANUAL_CUSTOMER_REF, STEPS, SYNCED_CUSTOMER_REFS, WEEKLY_CAP, type World } from './world';

const ROUND_COUNT = 6;
const DAY_SECONDS = 86_400;
/** Long enough for a claim to expire and for an automatic retry to fall due. */
const SHORT_INTERVAL_SECONDS = 20 * 60;

/** Each inner list is one client, whose requests go in order. The clients run concurrently. */
const CLIENTS = [
  [syncBooks, syncBooks],
  [editByHand, remindByHand],
  [matchByHand, matchByHand],
];

/** Simulates one company on `server`, whose database must be empty. Returns the events, or throws a violation. */
export async function runSimulation(server: TestServer, seed: number): Promise<string[]> {
  const random = new Random(seed);
  const cloud = new FaultyCloud(server, random);
  const world = { company: await createCompany(server), cloud, model: new BooksModel(), random };

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    await runRound(world);
    await assertInvariants(world);
    server.advanceClock(random.drawItem([SHORT_INTERVAL_SECONDS, DAY_SECONDS, 2 * DAY_SECONDS])!);
  }

  await recoverFromFaults(world);
  await assertInvariants(world);
  await assertNoReminderQueued(world);
  return cloud.events;
}

async function createCompany(server: TestServer): Promise<TestCompany> {
  const company = await createTestCompany({}, server);
  const contacts = [
    { kind: 'Email' as const, value: 'accounts@example.com' },
    { kind: 'Mobile' as const, value: '+919876543210' },
  ];
  await company.ingestBatch({
    customers: SYNCED_CUSTOMER_REFS.map((externalRef) => buildSyncCustomer({ externalRef, contacts })),
  });
  const customerId = createHashedId(MANUAL_CUSTOMER_REF);
  await company.callFunction('saveCustomer', { customerId, name: 'Orchid Pharma', newContacts: contacts });
  await company.callFunction('saveFollowupSettings', { settings: { maxRemindersPerWeek: WEEKLY_CAP } });
  await company.callFunction('saveFollowupSteps', { steps: STEPS.map((step) => ({ ...step, enabled: true })) });
  return company;
}

function runRound(world: World): Promise<void> {
  const { cloud, random } = world;
  for (const actions of CLIENTS) {
    cloud.interleaver.startTask(async () => {
      for (const runAction of actions) await runAction(world);
    });
  }
  range(random.drawChance(25) ? 2 : 1).forEach(() => cloud.startHandler(runScheduledJobs));
  return cloud.interleaver.runUntilIdle(random);
}

/** Runs only the scheduler, without faults. A reminder may wait on a hold for a week. */
async function recoverFromFaults({ company, cloud, random }: World): Promise<void> {
  cloud.hasFaults = false;
  for (const seconds of [SHORT_INTERVAL_SECONDS, 8 * DAY_SECONDS]) {
    company.server.advanceClock(seconds);
    cloud.startHandler(runScheduledJobs);
    await cloud.interleaver.runUntilIdle(random);
  }
}
