import { describe, expect, it } from 'vitest';

import {
  buildCollectionXml,
  buildLedgerXml,
  buildLine,
  buildReceiptXml,
  buildReportXml,
  buildSaleXml,
  buildVoucherXml,
  CUSTOMER,
} from '@/test/support/tally-builders';
import { readDocuments, readRows } from '@/test/support/tally-reader';

describe('a Bills Receivable report', () => {
  const oldBill = { BILLREF: 'OLD-1', BILLDATE: '1-Mar-26', BILLCL: '-800.00' };
  const ledgerWithOpening = buildLedgerXml(CUSTOMER, { OPENINGBALANCE: '-900.00' });

  function listAmounts(report: string, rows: string[]) {
    return readDocuments([report, buildCollectionXml(rows)]).invoices.map(({ amount }) => amount);
  }

  it('gives an Opening invoice for the pending amount', () => {
    expect(readDocuments([buildReportXml()]).invoices).toMatchObject([
      {
        customerRef: CUSTOMER,
        kind: 'Opening',
        number: 'INV-1',
        date: '2026-06-01',
        dueDate: '2026-07-01',
        amount: 3000,
      },
    ]);
  });

  it('skips a bill without a pending amount', () => {
    expect(readDocuments([buildReportXml([{ BILLCL: '' }, oldBill])]).invoices).toMatchObject([{ number: 'OLD-1' }]);
  });

  it('is refused beside a different one', () => {
    expect(() => readDocuments([buildReportXml(), buildReportXml([oldBill])])).toThrow('Keep only the latest');
  });

  it('does not repeat a bill that a voucher holds', () => {
    expect(listAmounts(buildReportXml(), [buildSaleXml(), buildReceiptXml()])).toEqual([5000]);
  });

  it('does not repeat a sale exported without the name of its bill', () => {
    expect(listAmounts(buildReportXml(), [buildSaleXml({}, { NAME: undefined })])).toEqual([5000]);
  });

  it('does not repeat a bill that an opening balance holds', () => {
    expect(listAmounts(buildReportXml([oldBill]), [ledgerWithOpening, buildSaleXml()])).toEqual([5000, 900]);
  });

  it('adds a bill that is older than the vouchers', () => {
    expect(listAmounts(buildReportXml([oldBill]), [buildSaleXml()])).toEqual([5000, 800]);
  });

  it('replaces opening balances when there are no vouchers', () => {
    expect(listAmounts(buildReportXml([oldBill]), [ledgerWithOpening])).toEqual([800]);
  });

  it.each([
    ['the masters', buildLedgerXml(CUSTOMER, { PARENT: 'Sundry Creditors' })],
    ['a purchase', buildVoucherXml('Purchase', [buildLine(CUSTOMER, 700)])],
  ])('leaves out a supplier known from %s', (_evidence, row) => {
    expect(listAmounts(buildReportXml(), [row])).toEqual([]);
  });

  it('does not repeat a voucher of an earlier read', () => {
    const { history } = readRows([buildSaleXml()]);

    expect(readDocuments([buildReportXml()], { history }).invoices).toEqual([]);
  });

  it("keeps its bills when Bills Payable later adds a customer's advance", () => {
    const { history } = readDocuments([buildReportXml()]);

    const records = readDocuments([buildReportXml([{ BILLREF: 'ADV-1', BILLCL: '400.00' }])], { history });

    expect(records).toMatchObject({ invoices: [{ amount: 3000 }], payments: [{ kind: 'Adjustment', amount: 400 }] });
  });

  it('does not restore a bill whose voucher is later cancelled', () => {
    const { history } = readDocuments([buildReportXml(), buildCollectionXml([buildSaleXml()])]);

    expect(readRows([buildSaleXml({ ISCANCELLED: 'Yes' })], { history }).invoices).toEqual([]);
  });
});
