import {
  addDays,
  getCollectionPath,
  getSingletonPath,
  MAX_RATE_AGE_DAYS,
  type AccountContext,
  type ExchangeRate,
} from '@chukta/core';

import { loadAccountContext } from '../accounts/load-accounts';
import { reconcileCustomers } from '../accounts/reconcile-customers';
import { runCommand, type Command } from '../runtime/command';
import type { Reader } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';

type RateCommand = Command & Omit<ExchangeRate, 'rate'>;

/** Stores the edited rates and converts the records that the rate covers. A retry finishes an interrupted conversion. */
export async function changeRates(
  dependencies: Dependencies,
  command: RateCommand,
  editRates: (context: AccountContext) => ExchangeRate[],
): Promise<Record<string, never>> {
  const { companyId } = command;
  await runCommand(dependencies, command, async (transaction) => {
    const context = await loadAccountContext(transaction, companyId, dependencies.getNow());
    transaction.setDocument(getSingletonPath(companyId, 'rates'), { rates: editRates(context) });
    return {};
  });
  await reconcileCustomers(dependencies, companyId, await listCoveredCustomerIds(dependencies.database, command));
  return {};
}

async function listCoveredCustomerIds(reader: Reader, { companyId, currency, date }: RateCommand): Promise<string[]> {
  const records = await Promise.all(
    (['invoices', 'payments'] as const).map((name) =>
      reader.listDocuments({
        path: getCollectionPath(companyId, name),
        filters: [
          ['currency', '==', currency],
          ['date', '>=', date],
          ['date', '<=', addDays(date, MAX_RATE_AGE_DAYS)],
        ],
      }),
    ),
  );
  return records
    .flat()
    .filter(({ bookedAmountBase }) => bookedAmountBase === null)
    .map(({ customerId }) => customerId);
}
