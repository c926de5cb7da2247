import { expect, it } from 'vitest';

import { addDays } from '../dates/calendar-date';
import { getAgeing } from './ageing';

const TODAY = '2027-01-08';
const EMPTY_AGEING = { notDue: 0, days1To30: 0, days31To60: 0, days61To90: 0, over90: 0 };

it.each([
  [0, 'notDue'],
  [1, 'days1To30'],
  [30, 'days1To30'],
  [31, 'days31To60'],
  [60, 'days31To60'],
  [61, 'days61To90'],
  [90, 'days61To90'],
  [91, 'over90'],
])('puts an invoice %i days late in the bucket %s', (daysLate, bucket) => {
  expect(getAgeing({ [addDays(TODAY, -daysLate)]: 100 }, TODAY)).toEqual({ ...EMPTY_AGEING, [bucket]: 100 });
});
