import { DomainError, type ErrorReason } from '@chukta/core';

import { phoneKeystore } from '@/services/keystore/phone-keystore';

import { EncryptedStore } from '../encrypted-store';
import { Outbox } from './outbox';
import type { OutboxCommandName } from './outbox-item';
import { OutboxSender } from './outbox-sender';

const server = { callFunction: jest.fn(), updateDocument: jest.fn() };
let store: EncryptedStore;
let outbox: Outbox;

beforeEach(async () => {
  jest.useFakeTimers();
  server.callFunction.mockReset();
  store = new EncryptedStore('outbox/', await phoneKeystore.loadCipher('user'));
  outbox = new Outbox(store);
  for (const name of ['first', 'second']) {
    await outbox.addItem({
      name: 'saveCustomer',
      request: { requestId: name, companyId: 'company', customerId: 'customer', name },
      label: { title: name },
    });
  }
});

async function runSender(durationMs: number) {
  const stopSending = new OutboxSender(outbox, server, async () => undefined).startSending();
  await jest.advanceTimersByTimeAsync(durationMs);
  stopSending();
}

function buildError(reason: ErrorReason) {
  return new DomainError(reason, reason);
}

function addCommand(name: OutboxCommandName, requestId: string, customerId: string) {
  return outbox.addItem({ name, request: { requestId, companyId: 'company', customerId }, label: { title: name } });
}

function listSentIds() {
  return server.callFunction.mock.calls.map(([, request]) => request.requestId);
}

it('repeats an unanswered request, with its requestId, before it sends the next', async () => {
  server.callFunction.mockRejectedValueOnce(buildError('unavailable'));

  await runSender(1000);

  expect(listSentIds()).toEqual(['first', 'first', 'second']);
});

it('doubles the delay between attempts up to 30 seconds', async () => {
  const attemptSeconds: number[] = [];
  const startTime = Date.now();
  server.callFunction.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throw buildError('unavailable');
  });

  await runSender(100_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('fails a refused item and sends the next', async () => {
  server.callFunction.mockRejectedValueOnce(buildError('customer-synced'));

  await runSender(0);

  expect(await outbox.loadItems()).toMatchObject([{ id: 'first', failure: { reason: 'customer-synced' } }]);
});

it('fails a write that the rules refuse', async () => {
  server.updateDocument.mockRejectedValue(buildError('permission-denied'));
  const request = { requestId: 'rename', companyId: 'company', path: 'companies/company', fields: { name: 'New' } };
  await outbox.addItem({ name: 'updateDocument', request, label: { title: 'Company name' } });

  await runSender(0);

  expect(await outbox.loadItems()).toMatchObject([{ id: 'rename', failure: { reason: 'permission-denied' } }]);
});

it('stops repeating an item after 5 server errors', async () => {
  server.callFunction.mockRejectedValue(buildError('server-error'));

  await runSender(100_000);

  expect(listSentIds().filter((id) => id === 'first')).toHaveLength(5);
});

it('keeps an item of an unknown format version in storage', async () => {
  await store.writeEntry('future', { formatVersion: 99 });

  await runSender(0);

  expect(await store.listIds()).toEqual(['future']);
});

it.each([
  ['after a later payment of its customer', 'kaveri', ['payment', 'reminder']],
  ['before a later payment of another customer', 'lotus', ['reminder', 'payment']],
])('sends a reminder %s', async (_description, payerId, expectedIds) => {
  await addCommand('sendReminder', 'reminder', 'kaveri');
  await addCommand('savePayment', 'payment', payerId);

  await runSender(0);

  expect(listSentIds()).toEqual(['first', 'second', ...expectedIds]);
});

it('does not decrypt the items of a long queue that it added itself', async () => {
  const readEntry = jest.spyOn(store, 'readEntry');
  for (let index = 0; index < 50; index++) await addCommand('sendReminder', `reminder-${index}`, `customer-${index}`);

  await runSender(0);

  expect(readEntry).not.toHaveBeenCalled();
});

describe('with a second browser tab', () => {
  it('does not send an item that the other tab discarded', async () => {
    await new Outbox(store).removeItem('first');

    await runSender(0);

    expect(listSentIds()).toEqual(['second']);
  });

  it('reloads an item that the other tab changed', async () => {
    await new Outbox(store).updateItem('first', { failure: { reason: 'no-contact', parameters: {} } });

    const [item] = await outbox.loadItems('first');

    expect(item?.failure?.reason).toBe('no-contact');
  });
});
