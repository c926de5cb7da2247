import type { CalendarDate } from '@chukta/core';
import type { TallyVoucher } from '@chukta/importers';
import { chunk, groupBy, sortBy } from 'es-toolkit';

import type { Bounds } from './requests';

/** Tally exports about 25 whole vouchers a second, of up to 260 kB each. */
const MAX_PAGE_VOUCHER_COUNT = 100;

export type VoucherVersion = Pick<TallyVoucher, 'guid' | 'alterId' | 'date'>;

export interface VoucherPage {
  period: Bounds<CalendarDate>;
  alterIds?: Bounds<number>;
}

/** Returns pages that cover the `outdated` ones among `versions`. No page matches more than 100 of `versions`. */
export function planVoucherPages(versions: VoucherVersion[], outdated: Set<VoucherVersion>): VoucherPage[] {
  const days = Object.values(groupBy(sortBy(versions, ['date', 'alterId']), ({ date }) => date));
  const groups: VoucherVersion[][] = [[]];
  for (const day of days) {
    const lastGroup = groups.at(-1) ?? [];
    if (lastGroup.length + day.length <= MAX_PAGE_VOUCHER_COUNT) lastGroup.push(...day);
    else if (day.length <= MAX_PAGE_VOUCHER_COUNT) groups.push(day);
    // The parts of a divided day share a page with no other day, whose range of `alterId` could cover all of them.
    else groups.push(...chunk(day, MAX_PAGE_VOUCHER_COUNT), []);
  }
  return groups.flatMap((group) => createPage(group.filter((version) => outdated.has(version))) ?? []);
}

function createPage(versions: VoucherVersion[]): VoucherPage | null {
  const [first, last] = [versions[0], versions.at(-1)];
  if (!first || !last) return null;
  const alterIds = versions.map(({ alterId }) => alterId);
  return { period: [first.date, last.date], alterIds: [Math.min(...alterIds), Math.max(...alterIds)] };
}
