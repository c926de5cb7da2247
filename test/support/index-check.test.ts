import { createOverdueQuery, getCollectionPath } from '@chukta/core';
import { expect, it } from 'vitest';

import { assertIndexed } from './index-check';

const overdueQuery = createOverdueQuery('company', { today: '2027-01-08' });

it('accepts a query that has a composite index', () => {
  expect(() => assertIndexed(overdueQuery)).not.toThrow();
});

it('refuses a query whose order has no index', () => {
  expect(() => assertIndexed({ ...overdueQuery, orderBy: [['customerName', 'desc']] })).toThrow('lacks an index');
});

it('refuses a filter on a field that is exempt from indexing', () => {
  const path = getCollectionPath('company', 'invoices');

  expect(() => assertIndexed({ path, filters: [['customerName', '==', 'Kaveri']] })).toThrow('customerName ASCENDING');
});
