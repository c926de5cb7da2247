import { memoize, uniq, uniqBy } from 'es-toolkit';

import type { TallyDocument } from '../parsing/document';
import { getNameKey } from '../parsing/masters';
import { createClassifier } from './categories';
import { createKnownLedger, indexLedgers, type KnownLedger } from './known-ledgers';
import { BUILT_IN_GROUPS, inferLedgerRoles, type LedgerRole } from './ledger-roles';
import { BUILT_IN_VOUCHER_TYPES, inferVoucherKind, type VoucherKind } from './voucher-kinds';

/** The chart of accounts: all that mapping one voucher needs to know about the company. */
export interface Chart {
  ledgers: KnownLedger[];
  /** The ledgers and the voucher types that no master classifies. */
  ungroupedLedgers: KnownLedger[];
  unlistedVoucherTypes: string[];
  findCustomer: (ledgerName: string) => KnownLedger | undefined;
  isCashOrBank: (ledgerName: string) => boolean;
  getVoucherKind: (typeName: string) => VoucherKind | undefined;
}

type ChartInput = Omit<TallyDocument, 'companies' | 'ledgers'> & { ledgers: KnownLedger[] };

/** Masters decide; `vouchers` and `reportBills` classify only what the masters do not. */
export function createChart({ groups, voucherTypes, ledgers, vouchers, reportBills }: ChartInput): Chart {
  const classifyVoucherType = createClassifier(voucherTypes, BUILT_IN_VOUCHER_TYPES);
  const getVoucherKind = memoize((typeName: string) => classifyVoucherType(typeName) ?? inferVoucherKind(typeName));
  const classifyGroup = createClassifier(groups, BUILT_IN_GROUPS);
  const inferredRoles = inferLedgerRoles(vouchers, reportBills, getVoucherKind);

  function getRole({ name, parent = '', isCustomer }: KnownLedger): LedgerRole | undefined {
    return classifyGroup(parent) ?? (isCustomer ? 'Customer' : inferredRoles.get(getNameKey(name)));
  }

  const allLedgers = [...ledgers, ...createMissingLedgers({ ledgers, vouchers, reportBills })].map((ledger) => ({
    ...ledger,
    isCustomer: getRole(ledger) === 'Customer',
  }));
  const ledgersByKey = indexLedgers(allLedgers);
  return {
    ledgers: allLedgers,
    ungroupedLedgers: allLedgers.filter(({ parent = '' }) => !classifyGroup(parent)),
    unlistedVoucherTypes: uniq(vouchers.map(({ typeName }) => typeName)).filter((name) => !classifyVoucherType(name)),
    findCustomer: (ledgerName) => {
      const ledger = ledgersByKey.get(getNameKey(ledgerName));
      return ledger?.isCustomer ? ledger : undefined;
    },
    isCashOrBank: (ledgerName) => {
      const ledger = ledgersByKey.get(getNameKey(ledgerName));
      return ledger !== undefined && getRole(ledger) === 'CashOrBank';
    },
    getVoucherKind,
  };
}

function createMissingLedgers(input: Pick<ChartInput, 'ledgers' | 'vouchers' | 'reportBills'>): KnownLedger[] {
  const ledgersByKey = indexLedgers(input.ledgers);
  const usedNames = uniq([
    ...input.vouchers.flatMap(({ lines }) => lines.map(({ ledgerName }) => ledgerName)),
    ...input.reportBills.map(({ partyName }) => partyName),
  ]);
  return uniqBy(usedNames, getNameKey)
    .filter((name) => !ledgersByKey.has(getNameKey(name)))
    .map((name) => createKnownLedger({ name, alterId: 0 }));
}
