import assert from 'node:assert/strict';

import type { Invoice } from '@chukta/core';
import { countBy, groupBy, mapValues, pickBy, sumBy } from 'es-toolkit';

import { createHashedId } from '@/functions/src/runtime/hashing';

import { CREDIT_DAYS, STEPS, WEEKLY_CAP, type World } from './world';

const DAY_MS = 86_400_000;

type StoredState = Awaited<ReturnType<typeof readStoredState>>;

async function readStoredState({ company }: World) {
  const [customers, invoices, payments, allocations, reminders, { totals }] = await Promise.all([
    company.listDocuments('customers'),
    company.listDocuments('invoices'),
    company.listDocuments('payments'),
    company.listDocuments('allocations'),
    company.listDocuments('reminders'),
    company.getSingleton('summary'),
  ]);
  return { customers, invoices, payments, allocations, reminders, totals };
}

/** Throws for the first invariant that the stored documents violate. */
export async function assertInvariants(world: World): Promise<void> {
  const state = await readStoredState(world);
  assertRecordsEqualBooks(state, world);
  assertMoneyConserved(state);
  assertSummaryEqualsRecount(state);
  assertManualMatchesStand(state, world);
  assertCapHeld(state);
  assertNoStepFiredTwice(world);
  assertNoMessageRepeated(world);
  assertOnlyOwedMoneyAsked(world);
}

export async function assertNoReminderQueued({ company }: World): Promise<void> {
  const queued = (await company.listDocuments('reminders')).filter(({ status }) => status === 'Queued');
  assert.deepEqual(queued, []);
}

function assertRecordsEqualBooks({ invoices, payments }: StoredState, { model }: World): void {
  const stored = [...invoices, ...payments.map((payment) => ({ ...payment, isVoid: false }))];
  const stated = [...model.recordsById.values()];
  assert.deepEqual(
    stored.map(({ id, customerId, amount, isVoid }) => `${id} ${customerId} ${amount} ${isVoid}`).sort(),
    stated
      .map(({ id, customerRef, amount, isVoid }) => `${id} ${createHashedId(customerRef)} ${amount} ${isVoid}`)
      .sort(),
  );
}

function assertMoneyConserved({ invoices, payments, allocations }: StoredState): void {
  assert(invoices.every(({ balance }) => balance >= 0) && payments.every(({ unallocated }) => unallocated >= 0));
  const getKey = ({ customerId, id }: { customerId: string; id: string }) => `${customerId} ${id}`;
  assert.deepEqual(
    sumByKey(allocations, ({ customerId, invoiceId }) => getKey({ customerId, id: invoiceId }), getAmount),
    sumByKey(invoices, getKey, ({ amount, balance, isVoid }) => (isVoid ? 0 : amount) - balance),
  );
  assert.deepEqual(
    sumByKey(allocations, ({ customerId, paymentId }) => getKey({ customerId, id: paymentId }), getAmount),
    sumByKey(payments, getKey, ({ amount, unallocated }) => amount - unallocated),
  );
}

function assertSummaryEqualsRecount({ customers, invoices, payments, totals }: StoredState): void {
  const getMonth = ({ date }: { date: string }) => date.slice(0, 7);
  const getBalance = ({ balance }: { balance: number }) => balance;
  const balancesByCustomerId = sumByKey(invoices, ({ customerId }) => customerId, getBalance);
  assert.deepEqual(totals, {
    ...totals,
    customerCount: customers.length,
    owingCustomerCount: Object.keys(balancesByCustomerId).length,
    unallocated: sumBy(payments, ({ unallocated }) => unallocated),
    balanceByDueDate: sumByKey(invoices, ({ dueDate }) => dueDate, getBalance),
    salesByMonth: sumByKey(invoices, getMonth, ({ amount, isVoid }) => (isVoid ? 0 : amount)),
    collectedByMonth: sumByKey(payments, getMonth, getAmount),
  });
  assert.deepEqual(
    sumByKey(customers, ({ id }) => id, getBalance),
    balancesByCustomerId,
  );
  assert(!customers.some(({ isReconciling }) => isReconciling), 'a customer is still reconciling');
}

function assertManualMatchesStand({ allocations }: StoredState, { model, cloud }: World): void {
  model.deleteUncertainMatches();
  for (const match of model.manualMatches) {
    const stored = allocations.find(({ id }) => id === `${match.paymentId}_${match.invoiceId}`);
    const doesStand = match.amount === 0 ? !stored : stored?.method === 'Manual' && stored.amount >= match.amount;
    assert(doesStand, `the manual match ${JSON.stringify(match)} is stored as ${JSON.stringify(stored)}`);
    cloud.events.push('manualMatchCheck');
  }
}

/** The simulation stays in India's daytime, when its date is the UTC date. Day 4 of the Unix epoch was a Monday. */
function assertCapHeld({ reminders }: StoredState): void {
  const counts = countBy(
    reminders.filter(({ status }) => ['Queued', 'Sent', 'Delivered'].includes(status)),
    ({ customerId, createdAt }) => `${customerId} week ${Math.floor((getDayNumber(createdAt) - 4) / 7)}`,
  );
  assert.deepEqual(
    pickBy(counts, (count) => count > WEEKLY_CAP),
    {},
  );
}

/** Each automatic reminder must cover an invoice that has reached its step and has had no reminder for that step. */
function assertNoStepFiredTwice({ cloud, model }: World): void {
  const firedKeys = new Set<string>();
  for (const { kind, retryOfId, templateId, invoiceIds, createdAt } of cloud.mirror.listDocuments('reminders')) {
    if (kind === 'Manual' || retryOfId) continue;
    const { offsetDays } = STEPS.find((step) => step.templateId === templateId)!;
    const keys = invoiceIds
      .filter((id) => getDayNumber(model.datesById.get(id)!) + CREDIT_DAYS + offsetDays <= getDayNumber(createdAt))
      .map((id) => `${id} ${offsetDays}`);
    assert(
      keys.some((key) => !firedKeys.has(key)),
      `the step with offsetDays ${offsetDays} fired again at ${createdAt}`,
    );
    for (const key of keys) firedKeys.add(key);
  }
}

function assertNoMessageRepeated({ cloud, model }: World): void {
  const counts = countBy(cloud.sentMessages, ({ reminder: { id, retryOfId } }) =>
    retryOfId && !model.retriedReminderIds.has(retryOfId) ? retryOfId : id,
  );
  assert.deepEqual(
    pickBy(counts, (count) => count > 1),
    {},
  );
}

function assertOnlyOwedMoneyAsked({ cloud }: World): void {
  for (const { reminder, content, balanceStates } of cloud.sentMessages) {
    const wasOwed = balanceStates.some((balances) =>
      (content.invoices as Invoice[]).every(({ id, balance }) => balance > 0 && balances.get(id) === balance),
    );
    assert(wasOwed, `a ${reminder.kind} reminder asked for balances that no wholly written account had`);
  }
}

function getAmount({ amount }: { amount: number }): number {
  return amount;
}

function getDayNumber(dateOrInstant: string): number {
  return Math.floor(Date.parse(dateOrInstant) / DAY_MS);
}

/** Leaves out the keys whose sum is zero. */
function sumByKey<T>(items: T[], getKey: (item: T) => string, getValue: (item: T) => number) {
  const sums = mapValues(groupBy(items, getKey), (group) => sumBy(group, getValue));
  return pickBy(sums, (sum) => sum !== 0);
}
