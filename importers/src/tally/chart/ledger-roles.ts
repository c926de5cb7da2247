import { maxBy } from 'es-toolkit';

import { isCredit, isDebit } from '../parsing/amounts';
import { isReceivable, type ReportBill } from '../parsing/bills';
import { getNameKey } from '../parsing/masters';
import type { TallyVoucher, VoucherLine } from '../parsing/vouchers';
import type { VoucherKind } from './voucher-kinds';

export type LedgerRole = 'Customer' | 'CashOrBank' | 'Other';

export const BUILT_IN_GROUPS: Record<LedgerRole, string[]> = {
  Customer: ['Sundry Debtors'],
  CashOrBank: ['Cash-in-Hand', 'Bank Accounts', 'Bank OD A/c', 'Bank OCC A/c'],
  Other: [
    'Primary',
    'Branch / Divisions',
    'Capital Account',
    'Current Assets',
    'Current Liabilities',
    'Deposits (Asset)',
    'Direct Expenses',
    'Direct Incomes',
    'Duties & Taxes',
    'Fixed Assets',
    'Indirect Expenses',
    'Indirect Incomes',
    'Investments',
    'Loans & Advances (Asset)',
    'Loans (Liability)',
    'Misc. Expenses (ASSET)',
    'Provisions',
    'Purchase Accounts',
    'Reserves & Surplus',
    'Sales Accounts',
    'Secured Loans',
    'Stock-in-Hand',
    'Sundry Creditors',
    'Suspense A/c',
    'Unsecured Loans',
  ],
};

const CASH_OR_BANK_NAME_PATTERN = /\b(cash|bank)\b/;

type LedgerUsage = 'Buyer' | 'Supplier' | 'Payer' | 'BillHolder' | 'MoneyAccount' | 'ReportedDebtor' | 'Any';
type KindResolver = (typeName: string) => VoucherKind | undefined;

/** Returns the roles that ledgers' use suggests, by name key, for ledgers whose group is not known. */
export function inferLedgerRoles(
  vouchers: TallyVoucher[],
  reportBills: ReportBill[],
  getVoucherKind: KindResolver,
): Map<string, LedgerRole> {
  const usagesByKey = new Map<string, Set<LedgerUsage>>();
  function addUsage(ledgerName: string, usage: LedgerUsage): void {
    const key = getNameKey(ledgerName);
    usagesByKey.set(key, (usagesByKey.get(key) ?? new Set<LedgerUsage>()).add(usage));
  }

  for (const voucher of vouchers) {
    const kind = getVoucherKind(voucher.typeName);
    const moneyLine = findMoneyLine(voucher.lines, kind);
    for (const line of voucher.lines) {
      addUsage(line.ledgerName, 'Any');
      if (kind === 'Sale' && isBuyerLine(line, voucher)) addUsage(line.ledgerName, 'Buyer');
      if (kind === 'Purchase' && isCredit(line.amount)) addUsage(line.ledgerName, 'Supplier');
      if (kind === 'Receipt' && isCredit(line.amount)) addUsage(line.ledgerName, 'Payer');
      if (kind === 'Contra' || line === moneyLine || line.hasBankDetails) addUsage(line.ledgerName, 'MoneyAccount');
      if (line.bills.some(({ name }) => name)) addUsage(line.ledgerName, 'BillHolder');
    }
  }
  for (const bill of reportBills) {
    addUsage(bill.partyName, 'BillHolder');
    if (isReceivable(bill)) addUsage(bill.partyName, 'ReportedDebtor');
  }
  return new Map([...usagesByKey].map(([key, usages]) => [key, inferRole(key, usages)]));
}

/** Money is a receipt's largest debit and a payment's largest credit; the smaller ones are tax and discounts. */
function findMoneyLine(lines: VoucherLine[], kind: VoucherKind | undefined): VoucherLine | undefined {
  if (kind === 'Receipt') return maxBy(lines, ({ amount }) => -amount.baseValue);
  return kind === 'Payment' ? maxBy(lines, ({ amount }) => amount.baseValue) : undefined;
}

function isBuyerLine(line: VoucherLine, sale: TallyVoucher): boolean {
  if (sale.partyName) return getNameKey(line.ledgerName) === getNameKey(sale.partyName);
  return isDebit(line.amount) && line.bills.length > 0;
}

function inferRole(nameKey: string, usages: Set<LedgerUsage>): LedgerRole {
  // A buyer can have such a word in its name too, but then it has bills or pays.
  const hasCashOrBankName = CASH_OR_BANK_NAME_PATTERN.test(nameKey) && !usages.has('Payer');
  if (!usages.has('BillHolder') && (usages.has('MoneyAccount') || hasCashOrBankName)) return 'CashOrBank';
  return usages.has('Buyer') || (usages.has('ReportedDebtor') && !usages.has('Supplier')) ? 'Customer' : 'Other';
}
