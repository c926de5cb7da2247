import { formatCalendarDate } from '@chukta/core';
import { sortBy } from 'es-toolkit';

import { ImportError } from '../import-error';
import type { Chart } from './chart/chart';
import type { TallyHistory } from './history';
import { isCredit } from './parsing/amounts';
import type { TallyVoucher } from './parsing/vouchers';

type OmittedCredits = TallyHistory['omittedCredits'];

/**
 * Returns the credits that remain left out after `vouchers`. Throws when one of them belongs to a ledger that has
 * since become a customer, who would otherwise be asked for what they have paid.
 */
export function updateOmittedCredits(known: OmittedCredits, vouchers: TallyVoucher[], chart: Chart): OmittedCredits {
  const guids = new Set(vouchers.map(({ guid }) => guid));
  const remaining = known.filter(({ guid }) => !guids.has(guid));
  const customerCredits = remaining.filter(({ ledgerName }) => chart.findCustomer(ledgerName));
  const [earliest] = sortBy(customerCredits, ['date']);
  if (earliest) {
    throw new ImportError(
      'vouchers-missing',
      `"${earliest.ledgerName}" is now a customer, but its payments in earlier files were left out. ` +
        `Add the vouchers from ${formatCalendarDate(earliest.date)} onwards.`,
    );
  }
  return [...remaining, ...vouchers.flatMap((voucher) => listOmittedCredits(voucher, chart))];
}

function listOmittedCredits({ guid, date, typeName, lines }: TallyVoucher, chart: Chart): OmittedCredits {
  const kind = chart.getVoucherKind(typeName);
  // A sale's credits are revenue and tax.
  if (kind === 'Sale' || kind === 'NonPosting') return [];
  return lines
    .filter(({ ledgerName, amount }) => isCredit(amount) && !chart.findCustomer(ledgerName))
    .map(({ ledgerName }) => ({ guid, date, ledgerName }));
}
