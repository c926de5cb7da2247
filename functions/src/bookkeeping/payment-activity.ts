import { getSingletonPath } from '@chukta/core';

import { lockCompany } from '../companies/company-state';
import type { Dependencies } from '../runtime/dependencies';

/** An entered payment shows that the records are kept up to date, which lets follow-ups to imported customers go on. */
export function recordPaymentEntry({ database, getNow }: Dependencies, companyId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await lockCompany(transaction, companyId);
    transaction.updateDocument(getSingletonPath(companyId, 'activity'), {
      lastPaymentEnteredAt: getNow().toISOString(),
    });
  });
}
