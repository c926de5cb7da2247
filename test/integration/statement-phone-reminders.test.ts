import { beforeEach, expect, it } from 'vitest';

import { deliverReminder } from '@/functions/src/reminders/deliver-reminder';
import { createHashedId } from '@/functions/src/runtime/hashing';

import { CUSTOMER_ID, MOBILE } from '../support/followup-company';
import {
  createStatementCompany,
  disputeInvoice,
  draftSms,
  recordSms,
  saveBankDetail,
  syncOtherDebtor,
} from '../support/statement-company';
import { buildSyncPayment } from '../support/sync-builders';
import type { TestCompany } from '../support/test-company';

let company: TestCompany;

beforeEach(async () => {
  company = await createStatementCompany();
});

it('drafts a message with the link in place of the account number', async () => {
  await saveBankDetail(company);

  const { mobile, text } = await draftSms(company);

  expect([mobile, text.replace(/http\S+/, '<link>')]).toEqual([
    MOBILE,
    'This is a gentle reminder that Rs. 5,000.00 is outstanding on invoice INV-1, due on 1 Dec 2026.\nPay to the account shown in your statement.\n\nMeridian Traders\n\nYour statement: <link>',
  ]);
});

it('needs no gateway', async () => {
  company.server.dependencies.senders.SMS = undefined;

  await recordSms(company, (await draftSms(company)).invoiceIds);

  expect(await company.listDocuments('reminders')).toMatchObject([
    { channel: 'SMS', status: 'Sent', isFromPhone: true, invoiceNumber: 'INV-1', checkAt: null },
  ]);
});

it('records no reminder for a draft', async () => {
  await draftSms(company);

  expect(await company.listDocuments('reminders')).toEqual([]);
});

it('refuses WhatsApp without the opt-in', async () => {
  const draft = company.callFunction('draftPhoneReminder', { customerId: CUSTOMER_ID, channel: 'WhatsApp' });

  await expect(draft).rejects.toMatchObject({ reason: 'no-contact' });
});

it('drafts nothing for a paid invoice', async () => {
  await company.ingestBatch({ payments: [buildSyncPayment({ amount: 5000 })] });

  await expect(draftSms(company)).rejects.toMatchObject({ reason: 'nothing-owed' });
});

it('drafts nothing for a disputed invoice', async () => {
  await disputeInvoice(company);

  await expect(draftSms(company)).rejects.toMatchObject({ reason: 'invoice-disputed' });
});

it('is not delivered again by the trigger', async () => {
  const { reminderId } = await recordSms(company);

  await deliverReminder(company.server.dependencies, company.id, reminderId);

  expect(company.server.messages).toEqual([]);
});

it('counts toward the weekly cap', async () => {
  for (let count = 0; count < 3; count++) await recordSms(company);

  await expect(draftSms(company)).rejects.toMatchObject({ reason: 'weekly-cap-reached' });
});

it('refuses to record another customer’s invoice', async () => {
  await syncOtherDebtor(company);

  await expect(recordSms(company, [createHashedId('i2')])).rejects.toMatchObject({ reason: 'invoice-not-found' });
});
