import { MAX_IN_VALUE_COUNT } from '@chukta/core';
import { chunk, uniq } from 'es-toolkit';

import type { Dependencies } from '../runtime/dependencies';
import { applyAccountChanges } from './apply-account-changes';

/** Derives the customers' figures again, after a change of rates, settings or date, or an interrupted write. */
export async function reconcileCustomers(
  dependencies: Dependencies,
  companyId: string,
  allCustomerIds: string[],
): Promise<void> {
  for (const customerIds of chunk(uniq(allCustomerIds), MAX_IN_VALUE_COUNT)) {
    await applyAccountChanges(dependencies, { companyId }, { customerIds, planEdit: () => ({ shouldMatch: true }) });
  }
}
