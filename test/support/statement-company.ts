import { createHashedId } from '@/functions/src/runtime/hashing';
import { handleStatementRequest } from '@/functions/src/statements/statement-page';

import { CUSTOMER_ID, sendAndDeliver, syncDebtor } from './followup-company';
import { findStatementUrl } from './statement-builders';
import { buildSyncCustomer, buildSyncInvoice } from './sync-builders';
import { createTestCompany, type TestCompany } from './test-company';

export const ACCOUNT_NUMBER = '50200012344821';
export const MARKUP = '</textarea><script>alert("x")</script>';
const INVOICE_ID = createHashedId('INV-1');

export async function createStatementCompany() {
  const company = await createTestCompany();
  await syncDebtor(company);
  return company;
}

export function getToken(messageText: string) {
  return findStatementUrl(messageText).searchParams.get('token')!;
}

export async function sendLink(company: TestCompany) {
  await sendAndDeliver(company, 'Email');
  return getToken(company.server.messages.at(-1)!.text);
}

export function getPage(company: TestCompany, token: unknown) {
  return handleStatementRequest(
    { method: 'GET', query: { token }, headers: {}, body: {} },
    company.server.dependencies,
  );
}

export function postReply(company: TestCompany, token: string, kind: string, value: string) {
  return handleStatementRequest(
    { method: 'POST', query: { token }, headers: {}, body: { kind, value } },
    company.server.dependencies,
  );
}

export function draftSms(company: TestCompany, userId?: string) {
  return company.callFunction('draftPhoneReminder', { customerId: CUSTOMER_ID, channel: 'SMS' }, userId);
}

export function recordSms(company: TestCompany, invoiceIds = [INVOICE_ID]) {
  return company.callFunction('recordPhoneReminder', { customerId: CUSTOMER_ID, channel: 'SMS', invoiceIds });
}

export function saveBankDetail(company: TestCompany) {
  return company.callFunction('saveBankDetail', {
    accountName: 'Meridian Traders',
    accountNumber: ACCOUNT_NUMBER,
    bankCode: 'HDFC0001234',
    note: null,
  });
}

export function syncOtherDebtor(company: TestCompany) {
  return company.ingestBatch({
    customers: [buildSyncCustomer({ externalRef: 'c2', name: 'Lotus Interiors' })],
    invoices: [buildSyncInvoice({ externalRef: 'i2', customerRef: 'c2', number: 'LOTUS-1' })],
  });
}

export function disputeInvoice(company: TestCompany) {
  return company.callFunction('disputeInvoice', {
    customerId: CUSTOMER_ID,
    invoiceId: INVOICE_ID,
    reason: 'Internal reason',
  });
}
