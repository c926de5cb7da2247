import { getMembershipId } from '@chukta/core';

import { startDailyRun } from '@/functions/src/followups/daily-run';
import { deliverReminder } from '@/functions/src/reminders/deliver-reminder';
import { createHashedId, createRandomId } from '@/functions/src/runtime/hashing';

import { COMPANY_CALLABLES, INVOICE_FIELDS, PAYMENT_FIELDS, TEMPLATE_FIELDS, type RecordIds } from './callable-table';
import { buildSyncCustomer, buildSyncInvoice } from './sync-builders';
import type { TestCompany } from './test-company';

const INVITED_EMAIL = 'invited@example.com';

/** The user ID that the key of the open invitation would belong to. */
export const INVITED_USER_ID = createHashedId(INVITED_EMAIL);

/** Gives `company` a document in each collection that it can have, through the real handlers. */
export async function populateCompany(company: TestCompany): Promise<RecordIds> {
  const { dependencies } = company.server;
  const customerId = createRandomId();
  const invoiceId = createRandomId();
  const paymentId = createRandomId();

  await company.ingestBatch({ customers: [buildSyncCustomer()], invoices: [buildSyncInvoice()] });
  await company.callFunction('saveCustomer', {
    customerId,
    name: 'Orchid Pharma',
    newContacts: [
      { kind: 'Email', value: 'bounce@example.com' },
      { kind: 'Mobile', value: '+919876543210' },
    ],
  });
  await company.callFunction('saveInvoice', { ...INVOICE_FIELDS, customerId, invoiceId });
  await company.callFunction('savePayment', { ...PAYMENT_FIELDS, customerId, paymentId });
  const { reminderId } = await company.callFunction('sendReminder', { customerId });
  await deliverReminder(dependencies, company.id, reminderId);
  await company.callFunction('addNote', { customerId, noteId: createRandomId(), kind: 'NoAnswer', text: '' });
  await company.callFunction('inviteMember', { email: INVITED_EMAIL, role: 'Collector' });
  await startDailyRun(dependencies, company.id);

  const ids = {
    customerId,
    invoiceId,
    paymentId,
    reminderId,
    templateId: await addTemplate(company),
    unusedTemplateId: await addTemplate(company),
    membershipId: getMembershipId(company.id, INVITED_USER_ID),
  };
  for (const name of ['importFiles', 'saveBankDetail', 'getCashForecast'] as const) {
    await company.callFunction(name, COMPANY_CALLABLES[name].buildFields(ids));
  }
  return ids;
}

async function addTemplate(company: TestCompany): Promise<string> {
  const id = createRandomId();
  await company.callFunction('saveTemplate', { template: { ...TEMPLATE_FIELDS, id, name: id } });
  return id;
}
