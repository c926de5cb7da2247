import {
  DomainError,
  getDocumentPath,
  requireAccount,
  type Account,
  type AccountContext,
  type AccountEdit,
} from '@chukta/core';

import { applyAccountCommand } from '../accounts/apply-account-command';
import type { Command } from '../runtime/command';
import type { Dependencies } from '../runtime/dependencies';

type AccountPlanner<Request> = (request: Request, account: Account, context: AccountContext) => AccountEdit;

/** Applies a command to a customer that must exist. */
export function editAccount<Request extends Command & { customerId: string }>(
  dependencies: Dependencies,
  request: Request,
  planEdit: AccountPlanner<NoInfer<Request>>,
): Promise<Record<string, never>> {
  return applyAccountCommand(dependencies, request, (account, context) =>
    planEdit(request, requireAccount(account, request.customerId), context),
  );
}

/** Applies a command to the account that holds `request.paymentId`. */
export async function editPaymentAccount<Request extends Command & { paymentId: string }>(
  dependencies: Dependencies,
  request: Request,
  planEdit: AccountPlanner<NoInfer<Request>>,
): Promise<Record<string, never>> {
  const { companyId, paymentId } = request;
  const payment = await dependencies.database.getDocument(getDocumentPath(companyId, 'payments', paymentId));
  if (!payment) throw new DomainError('payment-not-found', `payment ${paymentId} does not exist`);
  return editAccount(dependencies, { ...request, customerId: payment.customerId }, planEdit);
}
