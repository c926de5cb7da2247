import { escape } from 'es-toolkit';

export const CUSTOMER = 'Kaveri Hardware';

/** A string is an element's text, a list is one nested element for each item, and undefined leaves the element out. */
type Fields = { [name: string]: string | Fields[] | undefined };

function renderFields(fields: Fields): string {
  return Object.entries(fields)
    .flatMap(([name, value = []]) => {
      const contents = typeof value === 'string' ? [escape(value)] : value.map(renderFields);
      return contents.map((content) => `<${name}>${content}</${name}>\r\n`);
    })
    .join('');
}

function renderMaster(elementName: string, name: string, reservedName: string, fields: Fields): string {
  const attributes = `NAME="${escape(name)}" RESERVEDNAME="${escape(reservedName)}"`;
  return `<${elementName} ${attributes}>${renderFields(fields)}</${elementName}>`;
}

export function buildCompanyXml(name: string, fields: Fields = {}): string {
  return renderMaster('COMPANY', name, '', { GUID: 'company', BOOKSFROM: '20260401', ...fields });
}

export function buildGroupXml(name: string, parent: string, reservedName = ''): string {
  return renderMaster('GROUP', name, reservedName, { PARENT: parent });
}

export function buildVoucherTypeXml(name: string, parent: string, reservedName = ''): string {
  return renderMaster('VOUCHERTYPE', name, reservedName, { PARENT: parent });
}

export function buildLedgerXml(name = CUSTOMER, fields: Fields = {}): string {
  return renderMaster('LEDGER', name, '', { PARENT: 'Sundry Debtors', ...fields });
}

/** As in Tally, a negative `amount` is a debit. */
export function buildLine(ledgerName: string, amount: number | string, ...bills: Fields[]): Fields {
  return { LEDGERNAME: ledgerName, AMOUNT: String(amount), 'BILLALLOCATIONS.LIST': bills.length > 0 ? bills : [{}] };
}

export function buildBill(name: string, amount: number | string, fields: Fields = {}): Fields {
  return { NAME: name, BILLTYPE: 'New Ref', AMOUNT: String(amount), ...fields };
}

/** The voucher's GUID defaults to its type's name. */
export function buildVoucherXml(typeName: string, lines: Fields[], fields: Fields = {}): string {
  const defaults = { GUID: typeName, DATE: '20260601', VOUCHERTYPENAME: typeName, VOUCHERNUMBER: '7' };
  return `<VOUCHER>${renderFields({ ...defaults, 'ALLLEDGERENTRIES.LIST': lines, ...fields })}</VOUCHER>`;
}

/** A sale of 5,000 to `CUSTOMER`, as bill INV-1. */
export function buildSaleXml(fields: Fields = {}, billFields: Fields = {}): string {
  const lines = [buildLine(CUSTOMER, -5000, buildBill('INV-1', -5000, billFields)), buildLine('Sales', 5000)];
  return buildVoucherXml('Sales', lines, { PARTYLEDGERNAME: CUSTOMER, ...fields });
}

/** A receipt of 2,000 from `CUSTOMER`, against bill INV-1. */
export function buildReceiptXml(fields: Fields = {}): string {
  const lines = [
    buildLine(CUSTOMER, 2000, buildBill('INV-1', 2000, { BILLTYPE: 'Agst Ref' })),
    buildLine('Cash', -2000),
  ];
  return buildVoucherXml('Receipt', lines, { DATE: '20260701', ...fields });
}

/** An HTTP reply, with the counters that are named like its rows. */
export function buildCollectionXml(rows: string[]): string {
  const header = '<HEADER><VERSION>1</VERSION><STATUS>1</STATUS></HEADER>';
  const counters = '<DESC><CMPINFO><COMPANY>0</COMPANY><LEDGER>4</LEDGER><VOUCHER>9</VOUCHER></CMPINFO></DESC>';
  return `<ENVELOPE>${header}<BODY>${counters}<DATA><COLLECTION>${rows.join('\r\n')}</COLLECTION></DATA></BODY></ENVELOPE>`;
}

export function buildExportXml(rows: string[]): string {
  const messages = rows.map((row) => `<TALLYMESSAGE xmlns:UDF="TallyUDF">${row}</TALLYMESSAGE>`).join('\r\n');
  return `<ENVELOPE><BODY><IMPORTDATA><REQUESTDATA>${messages}</REQUESTDATA></IMPORTDATA></BODY></ENVELOPE>`;
}

/** Bills Receivable. Each row defaults to 3,000 pending on `CUSTOMER`'s bill INV-1. */
export function buildReportXml(rows: Fields[] = [{}]): string {
  const renderedRows = rows.map(({ BILLCL = '-3000.00', BILLDUE = '1-Jul-26', ...fixedColumns }) =>
    renderFields({
      BILLFIXED: [{ BILLDATE: '1-Jun-26', BILLREF: 'INV-1', BILLPARTY: CUSTOMER, ...fixedColumns }],
      BILLCL,
      BILLDUE,
      BILLOVERDUE: '',
    }),
  );
  return `<ENVELOPE>${renderedRows.join('')}</ENVELOPE>`;
}

export function buildErrorXml(message: string): string {
  return renderFields({ ENVELOPE: [{ HEADER: [{ STATUS: '0' }], BODY: [{ DATA: [{ LINEERROR: message }] }] }] });
}
