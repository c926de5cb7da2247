import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createSampleRecords } from '@/demo/sample-records';

import { createEmail, createOwner, getRelativeDate, signIn } from '../support/browser-fixtures';

const LONGEST_NAME = 'Shree Venkateshwara Industrial Engineering Works Pvt Limited';
const LARGEST_AMOUNT = 99_99_99_999_99;

/** Creates the sample books, and a customer, an invoice and a payment with the ID `manual` that stretch the layout. */
async function createSampleCompany() {
  const owner = await createOwner();
  await owner.sendRecords(createSampleRecords(getRelativeDate(0)));

  const createCommand = () => ({ companyId: owner.companyId, requestId: randomUUID(), customerId: 'manual' });
  await owner.client.callFunction('saveCustomer', { ...createCommand(), name: LONGEST_NAME });
  await owner.client.callFunction('saveInvoice', {
    ...createCommand(),
    invoiceId: 'manual',
    kind: 'Sale',
    number: 'SV/26-27/0001',
    amount: LARGEST_AMOUNT,
    currency: 'INR',
    date: getRelativeDate(-400),
    dueDate: getRelativeDate(-370),
  });
  await owner.client.callFunction('savePayment', {
    ...createCommand(),
    paymentId: 'manual',
    kind: 'Receipt',
    amount: 50_000_00,
    currency: 'INR',
    date: getRelativeDate(0),
    reference: 'NEFT 004417',
  });
  await owner.client.callFunction('undoAllocation', { ...createCommand(), paymentId: 'manual', invoiceId: 'manual' });
  return owner;
}

export async function signInAsOwner(page: Page) {
  await signIn(page, (await createSampleCompany()).email);
}

export async function signInAsViewer(page: Page) {
  const { client, companyId } = await createSampleCompany();
  const email = createEmail('viewer');
  await client.callFunction('inviteMember', { companyId, requestId: randomUUID(), email, role: 'Viewer' });
  await signIn(page, email);
}
