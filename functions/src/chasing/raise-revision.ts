import { getSingletonPath, type Summary } from '@chukta/core';

import type { Transaction } from '../runtime/database';

/** Makes every member's app read its lists again, which takes a contacted customer off the whole team's worklist. */
export function raiseRevision(transaction: Transaction, companyId: string, { revision }: Summary): void {
  transaction.updateDocument(getSingletonPath(companyId, 'summary'), { revision: revision + 1 });
}
