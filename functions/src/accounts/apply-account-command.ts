import type { Account, AccountContext, AccountEdit } from '@chukta/core';

import type { Command } from '../runtime/command';
import type { Dependencies } from '../runtime/dependencies';
import { applyAccountChanges } from './apply-account-changes';

/** Applies a user's command to one customer. `planEdit` receives null when that customer is not stored. */
export async function applyAccountCommand(
  dependencies: Dependencies,
  command: Command & { customerId: string },
  planEdit: (account: Account | null, context: AccountContext) => AccountEdit,
): Promise<Record<string, never>> {
  await applyAccountChanges(dependencies, command, {
    customerIds: [command.customerId],
    planEdit: ([account], context) => planEdit(account ?? null, context),
  });
  return {};
}
