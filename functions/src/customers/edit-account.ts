import { requireAccount, type Account, type AccountContext, type AccountEdit } from '@chukta/core';

import { applyAccountCommand } from '../accounts/apply-account-command';
import type { Command } from '../runtime/command';
import type { Dependencies } from '../runtime/dependencies';

export type AccountPlanner<Request> = (request: Request, account: Account, context: AccountContext) => AccountEdit;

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
