import type { CalendarDate } from '@chukta/core';
import { compact, uniq } from 'es-toolkit';

import { ImportError, locateErrors } from '../../import-error';
import { parseAmount, type TallyAmount } from './amounts';
import { parseBillDate } from './bills';
import { parseDate } from './dates';
import { getAttribute, getText, hasFlag, listElements, type ElementName, type XmlElement } from './elements';
import { parseAlterId } from './masters';

const VOID_FLAGS: ElementName[] = ['ISCANCELLED', 'ISOPTIONAL', 'ISDELETED'];
const VOID_ACTIONS = ['cancel', 'delete'];

export interface BillAllocation {
  /** Empty for an amount on account. */
  name: string;
  isAgainstReference: boolean;
  billDate: CalendarDate | null;
  creditPeriod: string;
  amount: TallyAmount;
}

export interface VoucherLine {
  ledgerName: string;
  amount: TallyAmount;
  bills: BillAllocation[];
  hasBankDetails: boolean;
}

export interface TallyVoucher {
  guid: string;
  alterId: number;
  typeName: string;
  number: string;
  date: CalendarDate;
  partyName: string;
  /** The voucher's own reference and its cheque numbers. */
  reference: string;
  narration: string;
  isPostDated: boolean;
  /** Empty for a cancelled, optional or deleted voucher, which does not affect balances. */
  lines: VoucherLine[];
}

/** Returns the voucher's name as Tally shows it: `Receipt 12`. */
export function getVoucherLabel({ typeName, number }: Pick<TallyVoucher, 'typeName' | 'number'>): string {
  return `${typeName} ${number}`.trim();
}

export function parseVoucher(element: XmlElement): TallyVoucher {
  const typeName = getText(element, 'VOUCHERTYPENAME') || getAttribute(element, 'VCHTYPE');
  const number = getText(element, 'VOUCHERNUMBER');
  const entries = isVoid(element) ? [] : listEntries(element);
  const chequeNumbers = entries.flatMap((entry) => listElements(entry, 'BANKALLOCATIONS.LIST', 'INSTRUMENTNUMBER'));

  return locateErrors(getVoucherLabel({ typeName, number }), () => ({
    guid: parseGuid(element),
    alterId: parseAlterId(element),
    typeName,
    number,
    date: parseDate(getText(element, 'DATE')),
    partyName: getText(element, 'PARTYLEDGERNAME'),
    reference: uniq(compact([getText(element, 'REFERENCE'), ...chequeNumbers.map(({ text }) => text)])).join(', '),
    narration: getText(element, 'NARRATION'),
    isPostDated: hasFlag(element, 'ISPOSTDATED'),
    lines: entries.map(parseLine),
  }));
}

function isVoid(voucher: XmlElement): boolean {
  const action = getAttribute(voucher, 'ACTION').toLowerCase();
  return VOID_FLAGS.some((flag) => hasFlag(voucher, flag)) || VOID_ACTIONS.includes(action);
}

function parseGuid(voucher: XmlElement): string {
  const guid = getText(voucher, 'GUID') || getAttribute(voucher, 'REMOTEID');
  if (guid) return guid;
  throw new ImportError('value-invalid', 'The voucher has no GUID to recognise it by. Export it from Tally itself.');
}

/** Some replies hold the same lines in both lists. */
function listEntries(voucher: XmlElement): XmlElement[] {
  const isPopulated = (entry: XmlElement): boolean => getText(entry, 'LEDGERNAME') !== '';
  const allEntries = listElements(voucher, 'ALLLEDGERENTRIES.LIST').filter(isPopulated);
  return allEntries.length > 0 ? allEntries : listElements(voucher, 'LEDGERENTRIES.LIST').filter(isPopulated);
}

function parseLine(entry: XmlElement): VoucherLine {
  return {
    ledgerName: getText(entry, 'LEDGERNAME'),
    amount: parseAmount(getText(entry, 'AMOUNT')),
    bills: listElements(entry, 'BILLALLOCATIONS.LIST')
      .filter((allocation) => getText(allocation, 'AMOUNT'))
      .map(parseBillAllocation),
    hasBankDetails: listElements(entry, 'BANKALLOCATIONS.LIST').some(({ children }) => children.length > 0),
  };
}

function parseBillAllocation(allocation: XmlElement): BillAllocation {
  return {
    name: getText(allocation, 'NAME'),
    isAgainstReference: getText(allocation, 'BILLTYPE').toLowerCase() === 'agst ref',
    billDate: parseBillDate(allocation),
    creditPeriod: getText(allocation, 'BILLCREDITPERIOD'),
    amount: parseAmount(getText(allocation, 'AMOUNT')),
  };
}
