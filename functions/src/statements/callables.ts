import {
  DomainError,
  getDocumentPath,
  getSingletonPath,
  readStatement,
  readStatementLedger,
  type Customer,
} from '@chukta/core';

import { runAccountTransaction } from '../accounts/write-log';
import { readCompanyState } from '../companies/company-state';
import { defineCompanyCallable } from '../runtime/callable';
import { runCommand } from '../runtime/command';
import type { Reader } from '../runtime/database';
import { deleteCustomerLinks } from './statement-links';
import { renderStatementPdf } from './statement-pdf';

export { draftPhoneReminder, recordPhoneReminder } from './phone-reminders';

export const getStatementPdf = defineCompanyCallable('getStatementPdf', 'read', async (request, context) => {
  const { companyId, customerId, startDate } = request;
  const content = await runAccountTransaction(context.database, companyId, async (transaction) => {
    const { company, settings, today } = await readCompanyState(transaction, companyId, context.getNow());
    const customer = await requireCustomer(transaction, companyId, customerId);

    const [statement, ledger, bank] = await Promise.all([
      readStatement(transaction, { company, customer, today }, settings.messageLanguage),
      readStatementLedger(transaction, { company, customer, today }, startDate),
      transaction.getDocument(getSingletonPath(companyId, 'bankDetail')),
    ]);
    return { statement, ledger, bank };
  });
  return { base64: (await renderStatementPdf(content)).toString('base64') };
});

export const revokeStatementLinks = defineCompanyCallable('revokeStatementLinks', 'collect', (request, context) =>
  runCommand(context, request, async (transaction) => {
    await requireCustomer(transaction, request.companyId, request.customerId);
    await deleteCustomerLinks(transaction, request);
    return {};
  }),
);

async function requireCustomer(reader: Reader, companyId: string, customerId: string): Promise<Customer> {
  const customer = await reader.getDocument(getDocumentPath(companyId, 'customers', customerId));
  if (!customer) throw new DomainError('customer-not-found', `customer ${customerId} does not exist`);
  return customer;
}
