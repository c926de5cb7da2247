import { planSaveCustomer } from '@chukta/core';

import { applyAccountCommand } from '../accounts/apply-account-command';
import { defineCompanyCallable } from '../runtime/callable';
import { createRandomId } from '../runtime/hashing';

export const saveCustomer = defineCompanyCallable('saveCustomer', 'collect', (request, context) =>
  applyAccountCommand(context, request, (account) => planSaveCustomer(request, account, createRandomId)),
);
