import assert from 'node:assert/strict';

import { addDays, type SyncMessage } from '@chukta/core';

import { createHashedId } from '@/functions/src/runtime/hashing';

import { buildSyncCustomer } from '../support/sync-builders';
import type { BookRecord } from './books-model';
import { CREDIT_DAYS, MANUAL_CUSTOMER_REF, sendBatch, sendCommand, SYNCED_CUSTOMER_REFS, type World } from './world';

interface Edit {
  record: BookRecord;
  type: 'save' | 'void' | 'delete';
}

/** Few distinct values, so that equal amounts and repeated numbers are common. */
function drawEdit({ company, model, random }: World, customerRefs: string[]): Edit {
  const fields = { customerRef: random.drawItem(customerRefs)!, amount: random.drawInteger(1, 6) * 125_25 };
  const stored = random.drawItem(
    [...model.recordsById.values()].filter(({ customerRef, isVoid }) => customerRefs.includes(customerRef) && !isVoid),
  );
  if (stored && random.drawChance(25)) {
    const type = random.drawItem(['save', 'save', 'void', 'delete'] as const)!;
    return { type, record: type === 'save' ? { ...stored, ...fields } : stored };
  }

  const externalRef = `voucher-${random.drawInteger(1, 2 ** 31)}`;
  const record: BookRecord = {
    ...fields,
    id: createHashedId(externalRef),
    externalRef,
    collection: random.drawChance(68) ? 'invoices' : 'payments',
    date: addDays(company.server.now.toISOString().slice(0, 10), -random.drawInteger(0, 12)),
    isVoid: false,
    number: customerRefs.includes(MANUAL_CUSTOMER_REF) ? externalRef : `INV-${random.drawInteger(1, 8)}`,
  };
  return { type: 'save', record };
}

/** The connector sends a few edits of the books. An altered voucher may move to the other customer. */
export async function syncBooks(world: World): Promise<void> {
  const { model, random } = world;
  const batch: Pick<SyncMessage, 'customers' | 'invoices' | 'payments'> = { customers: [], invoices: [], payments: [] };
  const editedIds = new Set<string>();
  for (let count = random.drawInteger(1, 5); count > 0; count--) {
    const { type, record } = drawEdit(world, SYNCED_CUSTOMER_REFS);
    if (editedIds.has(record.id)) continue;
    editedIds.add(record.id);

    if (type === 'delete') {
      model.deleteRecord(record);
      batch[record.collection].push({ externalRef: record.externalRef, deleted: true });
    } else {
      const saved = { ...record, isVoid: type === 'void' && record.collection === 'invoices' };
      model.saveRecord(saved);
      batch[record.collection].push(toSyncRecord(saved));
    }
  }
  if (random.drawChance(20)) batch.customers.push(buildSyncCustomer({ name: `Renamed ${random.drawInteger(1, 99)}` }));
  assert(await sendBatch(world, batch), 'the batch is refused');
}

function toSyncRecord({ externalRef, customerRef, date, amount, isVoid, number }: BookRecord) {
  const invoiceFields = { number, dueDate: addDays(date, CREDIT_DAYS), status: isVoid ? 'Void' : null };
  return { externalRef, customerRef, date, amount: amount / 100, reference: number, ...invoiceFields };
}

/** A user enters, corrects or withdraws a record of the Manual customer. */
export async function editByHand(world: World): Promise<void> {
  const { type, record } = drawEdit(world, [MANUAL_CUSTOMER_REF]);
  const { id, date, amount, number } = record;
  const fields = { customerId: createHashedId(MANUAL_CUSTOMER_REF), date, amount, currency: 'INR' };
  const invoice = { ...fields, invoiceId: id, kind: 'Sale', number, dueDate: addDays(date, CREDIT_DAYS) } as const;
  const payment = { ...fields, paymentId: id, kind: 'Receipt', reference: '' } as const;

  if (record.collection === 'invoices') {
    world.model.saveRecord({ ...record, isVoid: type !== 'save' });
    await sendCommand(world, type === 'save' ? 'saveInvoice' : 'voidInvoice', invoice);
  } else if (type === 'save') {
    world.model.saveRecord(record);
    await sendCommand(world, 'savePayment', payment);
  } else {
    world.model.deleteRecord(record);
    await sendCommand(world, 'removePayment', payment);
  }
}

/** A user assigns unallocated money, undoes a match, or hands a payment back to automatic matching. */
export async function matchByHand(world: World): Promise<void> {
  const { cloud, model, random } = world;
  const payment = random.drawItem(cloud.mirror.listDocuments('payments'));
  if (!payment) return;
  const { id: paymentId, customerId } = payment;
  const invoice = random.drawItem(
    cloud.mirror.listDocuments('invoices').filter((other) => other.customerId === customerId && other.isOpen),
  );
  const allocation = random.drawItem(
    cloud.mirror.listDocuments('allocations').filter((other) => other.paymentId === paymentId),
  );

  if (payment.matchMode === 'Manual' && random.drawChance(20)) {
    model.deleteMatches((match) => match.paymentId === paymentId);
    await sendCommand(world, 'rematchPayment', { paymentId });
  } else if (invoice && payment.unallocated > 0) {
    const match = { paymentId, invoiceId: invoice.id, amount: Math.min(invoice.balance, payment.unallocated) };
    if (await sendCommand(world, 'assignPayment', { paymentId, assignments: [match] })) model.saveMatch(match);
    else model.markUncertain(paymentId);
  } else if (allocation) {
    const match = { paymentId, invoiceId: allocation.invoiceId, amount: 0 };
    if (await sendCommand(world, 'undoAllocation', match)) model.saveMatch(match);
    else model.markUncertain(paymentId);
  }
}

/** A user sends a reminder, or retries a Failed one. */
export async function remindByHand(world: World): Promise<void> {
  const { cloud, model, random } = world;
  const failed = random.drawItem(cloud.mirror.listDocuments('reminders').filter(({ status }) => status === 'Failed'));
  const invoice = random.drawItem(cloud.mirror.listDocuments('invoices'));

  if (failed && random.drawChance(35)) {
    model.retriedReminderIds.add(failed.id);
    await sendCommand(world, 'retryReminder', { reminderId: failed.id });
  } else if (invoice) {
    const invoiceId = random.drawChance(40) ? invoice.id : null;
    await sendCommand(world, 'sendReminder', { customerId: invoice.customerId, invoiceId });
  }
}
