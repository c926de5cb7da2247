import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildCollectionXml,
  buildErrorXml,
  buildExportXml,
  buildLedgerXml,
  buildLine,
  buildSaleXml,
  buildVoucherXml,
  CUSTOMER,
} from '@/test/support/tally-builders';

import { parseTallyDocument } from './document';

function parseText(xml: string) {
  return parseTallyDocument(Buffer.from(xml));
}

function expectRefusal(content: string | Buffer, reason: string) {
  expect(() => parseTallyDocument(Buffer.from(content))).toThrow(expect.objectContaining({ reason }));
}

describe('parseTallyDocument', () => {
  it.each([
    ['UTF-8', (xml: string) => Buffer.from(xml)],
    ['UTF-8 with a BOM', (xml: string) => Buffer.from(`\uFEFF${xml}`)],
    ['UTF-16LE', (xml: string) => Buffer.from(xml, 'utf16le')],
    ['UTF-16LE with a BOM', (xml: string) => Buffer.from(`\uFEFF${xml}`, 'utf16le')],
    ['UTF-16BE', (xml: string) => Buffer.from(xml, 'utf16le').swap16()],
    ['UTF-16BE with a BOM', (xml: string) => Buffer.from(`\uFEFF${xml}`, 'utf16le').swap16()],
  ])('reads %s', (_encoding, encodeText) => {
    const bytes = encodeText(buildCollectionXml([buildLedgerXml('श्री ट्रेडर्स')]));

    expect(parseTallyDocument(bytes).ledgers).toMatchObject([{ name: 'श्री ट्रेडर्स' }]);
  });

  it('reads a file export like a collection reply', () => {
    const exported = parseText(buildExportXml([buildSaleXml(), '<COMPANY><REMOTECMPINFO.LIST/></COMPANY>']));

    expect(exported).toEqual(parseText(buildCollectionXml([buildSaleXml()])));
  });

  it.each(['007', '1e3', 'true', 'A & B <Pune>', 'A &amp; B', 'Two  spaces'])('keeps the text %s', (text) => {
    const { ledgers, vouchers } = parseText(
      buildCollectionXml([buildLedgerXml(text), buildSaleXml({ VOUCHERNUMBER: text })]),
    );

    expect([ledgers[0].name, vouchers[0].number]).toEqual([text, text]);
  });

  it('removes control characters and their references', () => {
    const ledger = '<LEDGER NAME="Ka\u0005veri&#13;&#10;"><PARENT>&#4; Primary</PARENT></LEDGER>';

    expect(parseText(buildCollectionXml([ledger])).ledgers).toMatchObject([{ name: 'Kaveri', parent: 'Primary' }]);
  });

  it('ignores an unknown value in an unused field', () => {
    const { vouchers } = parseText(buildCollectionXml([buildSaleXml({ GSTREGISTRATIONTYPE: 'Unheard Of' })]));

    expect(vouchers).toEqual(parseText(buildCollectionXml([buildSaleXml()])).vouchers);
  });

  it.each([
    ['both entry lists', [buildLine(CUSTOMER, -100)]],
    ['the invoice view beside a placeholder', [{}]],
  ])('reads a line once from %s', (_layout, allEntries) => {
    const voucher = buildVoucherXml('Sales', allEntries, { 'LEDGERENTRIES.LIST': [buildLine(CUSTOMER, -100)] });

    expect(parseText(buildCollectionXml([voucher])).vouchers).toMatchObject([{ lines: [{ ledgerName: CUSTOMER }] }]);
  });

  it('refuses a file cut at any byte', () => {
    const bytes = Buffer.from(buildCollectionXml([buildSaleXml()]), 'utf16le');

    fc.assert(
      fc.property(fc.integer({ min: 20, max: bytes.length - 1 }), (byteCount) => {
        expectRefusal(bytes.subarray(0, byteCount), 'xml-truncated');
      }),
    );
  });

  it('names the company that is not open', () => {
    const reply = buildErrorXml("Could not set 'SVCurrentCompany' to 'A & B'");

    expect(() => parseText(reply)).toThrow('Company not open: "A & B"');
  });

  it.each([
    '<RESPONSE>Unknown Request</RESPONSE>',
    '<RESPONSE><LINEERROR>Unknown Request</LINEERROR></RESPONSE>',
    buildErrorXml('Unknown Request'),
  ])("quotes Tally's error reply %#", (reply) => {
    expect(() => parseText(reply)).toThrow('(Unknown Request)');
  });

  it.each([
    ['an empty file', '', 'file-empty'],
    ['a spreadsheet', 'Party,Amount\nKaveri,100', 'format-unknown'],
    [
      'another report',
      '<ENVELOPE><DSPACCNAME><DSPDISPNAME>Cash</DSPDISPNAME></DSPACCNAME></ENVELOPE>',
      'format-unknown',
    ],
    ['an entity declaration', '<!DOCTYPE ENVELOPE [<!ENTITY a "b">]><ENVELOPE>&a;</ENVELOPE>', 'format-unknown'],
    ['another encoding', Buffer.from(buildCollectionXml([buildLedgerXml('Café')]), 'latin1'), 'encoding-invalid'],
    ['a missing closing tag', buildCollectionXml(['<VOUCHER>', buildSaleXml()]), 'xml-invalid'],
    ['deep nesting', buildCollectionXml(['<A>'.repeat(50_000), '</A>'.repeat(50_000)]), 'xml-invalid'],
    ['a voucher without a GUID', buildCollectionXml([buildSaleXml({ GUID: undefined })]), 'value-invalid'],
  ])('refuses %s', (_description, content, reason) => {
    expectRefusal(content, reason);
  });

  it('names the voucher and the value that it cannot read', () => {
    const xml = buildCollectionXml([buildSaleXml({ DATE: '01/02/2026' })]);

    expect(() => parseText(xml)).toThrow('Sales 7: "01/02/2026" is not a date');
  });
});
