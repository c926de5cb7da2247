import type { Chart } from '../chart/chart';
import type { KnownLedger } from '../chart/known-ledgers';
import { getRemainder } from '../parsing/amounts';
import type { BillAllocation, TallyVoucher, VoucherLine } from '../parsing/vouchers';

/** The part of a customer's line that belongs to one bill, or to none. */
export interface Posting extends BillAllocation {
  externalRef: string;
  customer: KnownLedger;
}

export function listPostings(voucher: TallyVoucher, chart: Chart): Posting[] {
  return voucher.lines.flatMap((line, lineIndex) => {
    const customer = chart.findCustomer(line.ledgerName);
    if (!customer) return [];
    return [...line.bills, getUnallocatedPart(line)].map((bill, billIndex) => ({
      ...bill,
      externalRef: `${voucher.guid}/${lineIndex}/${billIndex}`,
      customer,
    }));
  });
}

function getUnallocatedPart(line: VoucherLine): BillAllocation {
  const billAmounts = line.bills.map(({ amount }) => amount);
  const amount = getRemainder(line.amount, billAmounts);
  return { name: '', isAgainstReference: false, billDate: null, creditPeriod: '', amount };
}
