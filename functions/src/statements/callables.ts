import { getSingletonPath, readCustomer, readStatement, readStatementLedger } from '@chukta/core';

import { runAccountTransaction } from '../accounts/write-log';
import { readCompanyState } from '../companies/company-state';
import { defineCompanyCallable } from '../runtime/callable';
import { runCommand } from '../runtime/command';
import { deleteCustomerLinks } from './statement-links';
import { renderStatementPdf } from './statement-pdf';

export { draftPhoneReminder, recordPhoneReminder } from './phone-reminders';

export const getStatementPdf = defineCompanyCallable('getStatementPdf', 'read', async (request, context) => {
  const { companyId, customerId, startDate } = request;
  const content = await runAccountTransaction(context.database, companyId, async (transaction) => {
    const { company, settings, today } = await readCompanyState(transaction, companyId, context.getNow());
    const customer = await readCustomer({ reader: transaction, companyId }, customerId);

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
    await readCustomer({ reader: transaction, companyId: request.companyId }, request.customerId);
    await deleteCustomerLinks(transaction, request);
    return {};
  }),
);
