import { mapValues } from 'es-toolkit';

import type { SentItem, SentState } from '../state/sent-state';
import type { SyncUpdate } from '../sync/outbox';
import { planSync } from '../sync/plan-sync';
import { createCustomerItems, isFromEarlierYear, listUnbalancedCustomers, omitCustomers } from './book-items';
import type { Changes } from './read-changes';

/**
 * `isConsistent` is false when a voucher was saved during the read. A voucher that moved to another date may then be
 * in no page, so no voucher is deleted and no balance is checked until the next read.
 */
export function planUpdate(changes: Changes, state: SentState, isConsistent: boolean): SyncUpdate {
  const { customers, allGuids } = changes;
  const { booksFrom, voucherCounter, masterCounter } = changes.company;

  function isRetained(key: string, item: SentItem): boolean {
    if (isFromEarlierYear(item, booksFrom)) return true;
    return item.voucher !== undefined && (!isConsistent || !allGuids || allGuids.has(key));
  }

  const customerItems = createCustomerItems(customers, changes.company, Object.values(state.items));
  const plan = planSync(new Map([...customerItems, ...changes.voucherItems]), state.items, isRetained);
  const deletedRefs = new Set(
    plan.records.customers.flatMap((record) => ('deleted' in record ? record.externalRef : [])),
  );
  const items = deletedRefs.size > 0 ? mapValues(plan.items, (item) => omitCustomers(item, deletedRefs)) : plan.items;
  const unbalancedRefs = isConsistent
    ? listUnbalancedCustomers(customers, Object.values(items)).map(({ externalRef }) => externalRef)
    : (state.tally?.unbalancedRefs ?? []);

  return {
    origin: 'Live',
    // Before its first read, the connector cannot know what another computer has sent.
    replacesAccounts: state.tally === null,
    records: plan.records,
    state: { ...state, items, tally: { voucherCounter, masterCounter, unbalancedRefs } },
  };
}
