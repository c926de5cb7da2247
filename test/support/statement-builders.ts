import { getDues, type AccountDraft, type Statement } from '@chukta/core';

import { buildAccount, buildContext } from './builders';

export function buildStatement(draft: Partial<AccountDraft>): Statement {
  const { customer, invoices } = buildAccount(draft);
  const context = buildContext();
  const openInvoices = invoices.filter(({ isOpen }) => isOpen);
  return {
    company: { id: context.companyId, name: 'Meridian Traders', taxId: null, baseCurrency: context.baseCurrency },
    customer,
    today: context.today,
    language: 'en',
    openInvoices,
    dues: getDues(customer, openInvoices, context),
  };
}

export function findStatementUrl(messageText: string): URL {
  return new URL(/http\S+\/statement\?token=\S+/.exec(messageText)![0]);
}
