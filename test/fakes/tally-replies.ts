import { escape, sumBy, unescape } from 'es-toolkit';

import { buildCollectionXml, buildErrorXml } from '../support/tally-builders';
import type { FakeBooks, FakeLedger, FakeVoucher } from './tally-books';

const GROUP_PARENTS = {
  'Current Assets': '&#4; Primary',
  'Sales Accounts': '&#4; Primary',
  'Sundry Creditors': '&#4; Primary',
  'Sundry Debtors': 'Current Assets',
  'Bank Accounts': 'Current Assets',
};

/** The XML of each field of a row, by its name in FETCH. */
type RowFields = Record<string, () => string | false | undefined>;

/** Answers a collection request. Of TDL it understands conditions on `$Date`, `$AlterID` and `$GUID`. */
export function renderReply(request: string, companies: FakeBooks[]): string {
  const type = /<COLLECTION [^>]*><TYPE>(\w+)/.exec(request)?.[1];
  if (!type || readElement(request, 'TALLYREQUEST') !== 'Export') return buildErrorXml('Could not find Report');
  const openCompanies = companies.filter(({ isOpen }) => isOpen);
  if (type === 'Company') return buildCollectionXml(openCompanies.map((books) => renderCompany(books, request)));

  // A collection of a closed company has no rows and no error.
  const books = openCompanies.find(({ name }) => name === readElement(request, 'SVCURRENTCOMPANY'));
  return buildCollectionXml(books ? renderRows(type, books, request) : []);
}

function renderRows(type: string, books: FakeBooks, request: string): string[] {
  if (type === 'Group')
    return Object.entries(GROUP_PARENTS).map(([name, parent]) => renderCategory('GROUP', name, parent));
  if (type === 'VoucherType') return ['Sales', 'Receipt'].map((name) => renderCategory('VOUCHERTYPE', name, name));
  const matchesFilter = createFilter(readElement(request, 'SYSTEM'));
  if (type === 'Ledger')
    return [...books.ledgers.values()].filter(matchesFilter).map((ledger) => renderLedger(ledger, books, request));
  return [...books.vouchers.values()].filter(matchesFilter).map((voucher) => renderVoucher(voucher, books, request));
}

function readElement(request: string, name: string): string {
  const text = new RegExp(`<${name}(?: [^>]*)?>([^<]*)<`).exec(request)?.[1] ?? '';
  return unescape(text.replaceAll('&apos;', "'"));
}

function toIsoDate(text: string): string {
  return text.replace(/(\d{4})(\d\d)(\d\d)/, '$1-$2-$3');
}

/** As in Tally, SVFROMDATE and SVTODATE restrict no rows. */
function createFilter(formula: string) {
  const firstDate = toIsoDate(/\$Date >= \$\$Date:"(\d+)"/.exec(formula)?.[1] ?? '');
  const lastDate = toIsoDate(/\$Date <= \$\$Date:"(\d+)"/.exec(formula)?.[1] ?? '99991231');
  const firstAlterId = Number(/\$AlterID >= (\d+)/.exec(formula)?.[1] ?? 0);
  const lastAlterId = Number(/\$AlterID <= (\d+)/.exec(formula)?.[1] ?? Infinity);
  const guids = [...formula.matchAll(/\$GUID = "([^"]+)"/g)].map(([, guid]) => guid);
  return ({ guid, alterId, date = '' }: { guid: string; alterId: number; date?: string }) =>
    alterId >= firstAlterId &&
    alterId <= lastAlterId &&
    date >= firstDate &&
    date <= lastDate &&
    (guids.length === 0 || guids.includes(guid));
}

function renderField(name: string, type: string, value: string | number): string {
  const text = type === 'Date' ? String(value).replaceAll('-', '') : escape(String(value));
  return `<${name} TYPE="${type}">${type === 'Number' ? ' ' : ''}${text}</${name}>\r\n`;
}

function renderFetched(request: string, fields: RowFields): string {
  return readElement(request, 'FETCH')
    .split(',')
    .map((name) => fields[name]?.() || '')
    .join('');
}

function renderDebit(name: string, debit: number): string {
  return renderField(name, 'Amount', debit === 0 ? '' : (-debit).toFixed(2));
}

function renderCategory(element: string, name: string, parent: string): string {
  const fields = `<PARENT TYPE="String">${parent}</PARENT><PARENTSTRUCTURE>\x03${name}\x03</PARENTSTRUCTURE>`;
  return `<${element} NAME="${name}" RESERVEDNAME="${name}">${fields}</${element}>`;
}

function renderCompany(books: FakeBooks, request: string): string {
  const fields = renderFetched(request, {
    NAME: () => renderField('NAME', 'String', books.name),
    GUID: () => renderField('GUID', 'String', books.guid),
    COMPANYNUMBER: () => renderField('COMPANYNUMBER', 'Number', books.number),
    BOOKSFROM: () => renderField('BOOKSFROM', 'Date', books.booksFrom),
    ALTVCHID: () => books.voucherCounter > 0 && renderField('ALTVCHID', 'Number', books.voucherCounter),
    ALTMSTID: () => renderField('ALTMSTID', 'Number', books.masterCounter),
  });
  return `<COMPANY NAME="${escape(books.name)}" RESERVEDNAME="">${fields}</COMPANY>`;
}

function renderLedger(ledger: FakeLedger, books: FakeBooks, request: string): string {
  const lastDate = toIsoDate(readElement(request, 'SVTODATE'));
  const fields = renderFetched(request, {
    GUID: () => renderField('GUID', 'String', ledger.guid),
    ALTERID: () => renderField('ALTERID', 'Number', ledger.alterId),
    PARENT: () => renderField('PARENT', 'String', ledger.parent),
    CURRENCYNAME: () => renderField('CURRENCYNAME', 'String', 'I₹'),
    EMAIL: () => ledger.email && renderField('EMAIL', 'String', ledger.email),
    LEDGERMOBILE: () => ledger.mobile && renderField('LEDGERMOBILE', 'String', ledger.mobile),
    BILLCREDITPERIOD: () => ledger.creditPeriod && renderField('BILLCREDITPERIOD', 'Due Date', ledger.creditPeriod),
    OPENINGBALANCE: () =>
      renderDebit(
        'OPENINGBALANCE',
        sumBy(ledger.openingBills, ({ amount }) => amount),
      ),
    CLOSINGBALANCE: () => renderDebit('CLOSINGBALANCE', books.getClosingBalance(ledger, lastDate)),
    'BILLALLOCATIONS.OPENINGBALANCE': () => ledger.openingBills.map(renderOpeningBill).join(''),
  });
  return `<LEDGER NAME="${escape(ledger.name)}" RESERVEDNAME="">${fields}</LEDGER>`;
}

function renderOpeningBill({ name, date, amount }: FakeLedger['openingBills'][number]): string {
  const fields = `<NAME>${escape(name)}</NAME>${renderField('BILLDATE', 'Date', date)}`;
  return renderList('BILLALLOCATIONS', name && fields + renderDebit('OPENINGBALANCE', amount));
}

/** An empty list is written as a placeholder. */
function renderList(name: string, content: string): string {
  return `<${name}.LIST>${content || '      '}</${name}.LIST>\r\n`;
}

function renderVoucher(voucher: FakeVoucher, books: FakeBooks, request: string): string {
  const fields = renderFetched(request, {
    ALTERID: () => renderField('ALTERID', 'Number', voucher.alterId),
    'ALLLEDGERENTRIES.*': () => renderEntries(voucher, books),
  });
  // Tally adds these whether or not they were requested.
  const defaultFields = [
    renderField('DATE', 'Date', voucher.date),
    `<GUID>${voucher.guid}</GUID><REQUESTORRULE/><NUMBERINGSTYLE>Auto Retain</NUMBERINGSTYLE>`,
    `<VOUCHERTYPENAME>${voucher.type}</VOUCHERTYPENAME><VOUCHERNUMBER>${voucher.number}</VOUCHERNUMBER>`,
    renderField('ISCANCELLED', 'Logical', voucher.isCancelled ? 'Yes' : 'No'),
    renderField('ISOPTIONAL', 'Logical', voucher.isOptional ? 'Yes' : 'No'),
    renderField('ISPOSTDATED', 'Logical', voucher.isPostDated ? 'Yes' : 'No'),
  ];
  return `<VOUCHER REMOTEID="${voucher.guid}" VCHTYPE="${voucher.type}">${defaultFields.join('')}${fields}</VOUCHER>`;
}

function renderEntries({ type, amount, billName, partyGuid, isCancelled }: FakeVoucher, books: FakeBooks): string {
  if (isCancelled) return renderList('ALLLEDGERENTRIES', '');
  const isSale = type === 'Sales';
  const debit = isSale ? amount : -amount;
  const billType = isSale ? 'New Ref' : 'Agst Ref';
  const bill = `<NAME>${escape(billName)}</NAME><BILLTYPE>${billName ? billType : 'On Account'}</BILLTYPE>`;
  const partyEntry = renderEntry(`${books.ledgers.get(partyGuid)?.name} `, debit, bill + renderDebit('AMOUNT', debit));
  return partyEntry + renderEntry(isSale ? 'Sales' : 'HDFC Current', -debit, '');
}

function renderEntry(ledgerName: string, debit: number, bill: string): string {
  const fields = `<LEDGERNAME>${escape(ledgerName)}</LEDGERNAME><GSTCLASS>&#4; Not Applicable</GSTCLASS><ROUNDTYPE/>`;
  const lists = renderList('BANKALLOCATIONS', '') + renderList('BILLALLOCATIONS', bill);
  return renderList('ALLLEDGERENTRIES', fields + renderDebit('AMOUNT', debit) + lists);
}
