import {
  omitRate,
  planAssignPayment,
  planRematchPayment,
  planRemovePayment,
  planSaveInvoice,
  planSavePayment,
  planUndoAllocation,
  planVoidInvoice,
  upsertRate,
} from '@chukta/core';

import { editAccount, editPaymentAccount } from '../customers/edit-account';
import { defineCompanyCallable } from '../runtime/callable';
import { changeRates } from './change-rates';
import { recordPaymentEntry } from './payment-activity';
import { assertRecordOwner } from './record-owner';

export const saveInvoice = defineCompanyCallable('saveInvoice', 'collect', async (request, context) => {
  await assertRecordOwner(context, request, 'invoices', request.invoiceId);
  return editAccount(context, request, planSaveInvoice);
});

export const voidInvoice = defineCompanyCallable('voidInvoice', 'collect', (request, context) =>
  editAccount(context, request, planVoidInvoice),
);

export const savePayment = defineCompanyCallable('savePayment', 'collect', async (request, context) => {
  await assertRecordOwner(context, request, 'payments', request.paymentId);
  await editAccount(context, request, planSavePayment);
  await recordPaymentEntry(context, request.companyId);
  return {};
});

export const removePayment = defineCompanyCallable('removePayment', 'collect', (request, context) =>
  editAccount(context, request, planRemovePayment),
);

export const assignPayment = defineCompanyCallable('assignPayment', 'collect', (request, context) =>
  editPaymentAccount(context, request, planAssignPayment),
);

export const undoAllocation = defineCompanyCallable('undoAllocation', 'collect', (request, context) =>
  editPaymentAccount(context, request, planUndoAllocation),
);

export const rematchPayment = defineCompanyCallable('rematchPayment', 'collect', (request, context) =>
  editPaymentAccount(context, request, planRematchPayment),
);

export const saveRate = defineCompanyCallable('saveRate', 'administer', (request, context) =>
  changeRates(context, request, ({ rates, baseCurrency }) => upsertRate(rates, request, baseCurrency)),
);

export const removeRate = defineCompanyCallable('removeRate', 'administer', (request, context) =>
  changeRates(context, request, ({ rates }) => omitRate(rates, request)),
);
