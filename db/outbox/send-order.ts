import type { OutboxCommandName, OutboxItem } from './outbox-item';

/** Each can lower the amount that a reminder asks for. */
const BALANCE_EDIT_NAMES: OutboxCommandName[] = ['savePayment', 'saveInvoice', 'voidInvoice', 'disputeInvoice'];

/**
 * Returns the oldest waiting item of `items`. A reminder goes after its customer's waiting balance edits, also the
 * later ones, so that it does not ask for money that the user has since recorded as paid.
 */
export function findNextItem(items: OutboxItem[]): OutboxItem | undefined {
  const waitingItems = items.filter(({ failure }) => !failure);
  const editedCustomerIds = waitingItems.filter(({ name }) => BALANCE_EDIT_NAMES.includes(name)).map(getCustomerId);
  return waitingItems.find((item) => item.name !== 'sendReminder' || !editedCustomerIds.includes(getCustomerId(item)));
}

function getCustomerId({ request }: OutboxItem): string | undefined {
  return 'customerId' in request ? request.customerId : undefined;
}
