import { getCollectionPath, getDocumentPath, getPromiseStatus, type CalendarDate, type Customer } from '@chukta/core';

import { runAccountTransaction } from '../accounts/write-log';
import { addNotification } from '../notifications/add-notification';
import type { Dependencies } from '../runtime/dependencies';
import { raiseRevision } from './raise-revision';

/** Marks each Open promise whose date is before `today` as Missed, once. */
export async function markMissedPromises(
  { database, getNow }: Dependencies,
  companyId: string,
  today: CalendarDate,
): Promise<void> {
  const isNewlyMissed = (customer: Customer): boolean =>
    customer.promiseStatus === 'Open' && getPromiseStatus(customer, today) === 'Missed';
  const customers = await database.listDocuments({
    path: getCollectionPath(companyId, 'customers'),
    filters: [['promiseStatus', '==', 'Open']],
  });

  for (const { id } of customers.filter(isNewlyMissed)) {
    await runAccountTransaction(database, companyId, async (transaction, summary) => {
      const path = getDocumentPath(companyId, 'customers', id);
      const customer = await transaction.getDocument(path);
      if (!customer?.promise || !isNewlyMissed(customer)) return;
      transaction.updateDocument(path, { promiseStatus: 'Missed' });
      raiseRevision(transaction, companyId, summary);
      const event = { kind: 'PromiseMissed', customerId: id, customerName: customer.name } as const;
      addNotification(transaction, { companyId, key: customer.promise.noteId, event }, getNow());
    });
  }
}
