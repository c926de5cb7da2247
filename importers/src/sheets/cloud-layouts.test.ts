import { describe, expect, it } from 'vitest';

import { buildCsv, readSheets } from '@/test/support/sheet-reader';

describe('Zoho', () => {
  const invoices = buildCsv(
    'Invoice Date,Invoice ID,Invoice Number,Invoice Status,Customer ID,Customer Name,Due Date,Currency Code,Exchange Rate,SubTotal,Total,Balance,Last Payment Date,Item Name,Item Total,Billing Phone,Primary Contact EmailID,Primary Contact Mobile',
    '2026-07-16,4000000000000000011,INV-1,Closed,4000000000000000001,Kaveri Hardware,2026-08-15,INR,1.00,50000.00,50000.00,0.00,2026-08-20,Pipes,50000.00,98765 43210,accounts@example.com,',
    '2026-07-17,4000000000000000012,INV-2,Draft,4000000000000000001,Kaveri Hardware,2026-08-16,INR,1.00,900.00,900.00,900.00,,Taps,900.00,,,',
    '2026-07-18,4000000000000000013,INV-3,Overdue,4000000000000000001,Kaveri Hardware,2026-08-17,INR,1.00,8000.00,8000.00,6000.00,,Taps,8000.00,,,',
  );
  const payments = buildCsv(
    'Payment Number,CustomerPayment ID,Mode,CustomerID,Exchange Rate,Amount,Unused Amount,Reference Number,Currency Code,Payment Type,Customer Name,Payment Type,Date,Payment Status,Amount Applied to Invoice,Withholding Tax Amount,Invoice Number,Invoice Date',
    '1,4000000000000000021,Cash,4000000000000000001,1.00,51500.000,0.000,UTR 77,INR,Invoice Payment,Kaveri Hardware,,2026-08-20,Paid,49500.000,500.000,INV-1,2026-07-16',
    '1,4000000000000000021,Cash,4000000000000000001,1.00,51500.000,0.000,UTR 77,INR,Invoice Payment,Kaveri Hardware,,2026-08-20,Paid,2000.000,0.000,INV-3,2026-07-18',
  );

  it('reads Books invoices without the drafts', () => {
    expect(readSheets(invoices)).toMatchObject({
      bills: [
        'Kaveri Hardware INV-1 2026-07-16 2026-08-15 50000 0',
        'Kaveri Hardware INV-3 2026-07-18 2026-08-17 8000 6000',
      ],
      omissions: ['3 draft'],
    });
  });

  it('takes contacts from Books invoices', () => {
    expect(readSheets(invoices).records.customers).toMatchObject([
      { contacts: [{ value: 'accounts@example.com' }, { value: '+919876543210' }] },
    ]);
  });

  it('reads a Books payment for two invoices once, with the tax withheld apart', () => {
    expect(readSheets(payments).records.payments).toMatchObject([
      {
        kind: 'Receipt',
        date: '2026-08-20',
        amount: 51500,
        invoiceRefs: [
          { number: 'INV-1', amount: 49500 },
          { number: 'INV-3', amount: 2000 },
        ],
      },
      { kind: 'Adjustment', amount: 500, invoiceRefs: [{ number: 'INV-1', amount: 500 }] },
    ]);
  });

  it('counts a payment once when both files show it', () => {
    expect(readSheets([invoices, payments])).toMatchObject({
      balances: { 'INV-1': 0, 'INV-3': 6000_00 },
      totals: { unallocated: 0, collectedByMonth: { '2026-08': 51_500_00 } },
    });
  });

  it('reads Books contacts', () => {
    const contacts = buildCsv(
      'Contact ID,Display Name,Company Name,EmailID,MobilePhone,Phone,Status,Opening Balance,Contact Name',
      '1,Kaveri Hardware,Kaveri Pvt Ltd,owner@example.com,,011-23456789,Active,0.00,Accounts',
    );

    const { records } = readSheets(contacts, { history: readSheets(payments).history });

    expect(records.customers).toMatchObject([{ name: 'Kaveri Hardware', contacts: [{ value: 'owner@example.com' }] }]);
  });

  it('groups the line items of Billing invoices saved again in Excel', () => {
    const file = buildCsv(
      'Invoice Date,Invoice ID,Invoice Number,Invoice Status,Customer Name,Due Date,Item Name,Item Total,Total,Balance,Billing Phone',
      "27-02-2026,3.35522E+18,INV-1,Overdue,Lotus Interiors,01-03-2026,Plan,100,354,354,'+91-9876543210",
      "27-02-2026,3.35522E+18,INV-1,Overdue,Lotus Interiors,01-03-2026,Setup,200,354,354,'+91-9876543210",
      '28-02-2026,3.35522E+18,INV-2,Void,Lotus Interiors,02-03-2026,Plan,100,118,118,',
    );

    expect(readSheets(file)).toMatchObject({
      bills: ['Lotus Interiors INV-1 2026-02-27 2026-03-01 354 354'],
      omissions: ['4 cancelled'],
      records: { customers: [{ contacts: [{ value: '+919876543210' }] }] },
    });
  });

  it('asks for the amount of the Billing import sample', () => {
    const file = buildCsv(
      'Invoice Date,Invoice Number,Invoice Status,Customer Name,Due Date,Quantity,Item Price,Item Tax %',
      '2026-07-11,INV-7,Open,Lotus Interiors,2026-07-11,2,49,18',
    );

    expect(readSheets(file).question).toEqual({ topic: 'column', field: 'amount', emptyHeader: null });
  });
});

describe('QuickBooks', () => {
  it('sums the lines of the import sample, whose later lines have only a number', () => {
    const file = buildCsv(
      'Invoice No.,*Customer,*Invoice Date,Memo,*Product/Service,Qty,*Amount',
      '7,Lotus:Site A,3/3/2026,,Paint,2,40',
      '7,,,,Labour,1,50',
      '7,,,,Labour,1,50',
    );

    expect(readSheets(file).bills).toEqual(['Lotus:Site A 7 2026-03-03 2026-03-03 140 140']);
  });

  it('sums the lines of the full template', () => {
    const file = buildCsv(
      '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Item(Product/Service),ItemQuantity,ItemRate,*ItemAmount,Service Date',
      '8,Lotus Interiors,12/01/2026,12/31/2026,Net 30,Paint,2,20,40,',
      '8,,,,,Labour,1,60,60,',
    );

    expect(readSheets(file).bills).toEqual(['Lotus Interiors 8 2026-12-01 2026-12-31 100 100']);
  });

  it('reads only the receivable lines of the Journal', () => {
    const file = buildCsv(
      'Journal',
      'Meridian Traders',
      'All Dates',
      '',
      ',Transaction date,Transaction type,Num,Name,Memo/Description,Full name,Debit,Credit',
      '12,,,,,,,,',
      ',12/15/2025,Invoice,1001,Lotus Interiors,,Accounts Receivable (A/R),"4,028.76",',
      ',12/15/2025,Invoice,1001,Lotus Interiors,,Services,,"4,028.76"',
      'Total for 12,,,,,,,"$4,028.76","$4,028.76"',
      '13,,,,,,,,',
      ',12/31/2025,Payment,,Lotus Interiors,,Checking,"1,000.00",',
      ',12/31/2025,Payment,,Lotus Interiors,,Accounts Receivable (A/R),,"1,000.00"',
      'TOTAL,,,,,,,"$5,028.76","$5,028.76"',
    );

    expect(readSheets(file).bills).toEqual(['Lotus Interiors 1001 2025-12-15 2025-12-15 4028.76 3028.76']);
  });

  it('refuses the ageing summary and names the report to export', () => {
    const file = buildCsv(
      'Meridian Traders',
      'A/R Aging Summary',
      '"As of December 31, 2025"',
      '',
      'Customer,CURRENT,1 - 30,31 - 60,61 - 90,91 AND OVER,Total',
      'Lotus Interiors,,239.00,,,,239.00',
      'TOTAL,,$239.00,,,,$239.00',
      '"Monday, January 5, 2026 10:12 AM"',
    );

    expect(() => readSheets(file)).toThrow(/lists no invoices.*Invoice List/);
  });
});

describe('Xero', () => {
  const templateHeader =
    '*ContactName,EmailAddress,*InvoiceNumber,Reference,*InvoiceDate,*DueDate,Total,*Description,*Quantity,*UnitAmount,Currency';

  it('reads the import template', () => {
    const file = buildCsv(templateHeader, 'Lotus Interiors,,12,,29/3/2026,8/4/2026,236,Paint,2,100,');

    expect(readSheets(file).bills).toEqual(['Lotus Interiors 12 2026-03-29 2026-04-08 236 236']);
  });

  it('names the Total column of the import template when it is empty', () => {
    const file = buildCsv(templateHeader, 'Lotus Interiors,,12,,29/3/2026,8/4/2026,,Paint,2,100,');

    expect(readSheets(file).question).toEqual({ topic: 'column', field: 'amount', emptyHeader: 'Total' });
  });

  it('leaves supplier bills out of the invoice export', () => {
    const file = buildCsv(
      'ContactName,InvoiceNumber,InvoiceDate,DueDate,Total,InvoiceAmountPaid,InvoiceAmountDue,Quantity,LineAmount,Type,Status',
      'Lotus Interiors,INV-1,29/03/2026,28/04/2026,330.0000,30.0000,300.0000,1,100.0000,Sales invoice,Awaiting Payment',
      'Lotus Interiors,INV-1,29/03/2026,28/04/2026,330.0000,30.0000,300.0000,1,200.0000,Sales invoice,Awaiting Payment',
      'Paper Mill,B-9,29/03/2026,28/04/2026,75.0000,0.0000,75.0000,1,75.0000,Bill,Awaiting Payment',
    );

    expect(readSheets(file)).toMatchObject({
      bills: ['Lotus Interiors INV-1 2026-03-29 2026-04-28 330 300'],
      omissions: ['4 not-receivable'],
    });
  });

  it('follows the contact rows of Aged Receivables Detail', () => {
    const file = buildCsv(
      'Aged Receivables Detail',
      'As at 31 December 2026',
      'Invoice Date,Due Date,Invoice Number,Invoice Reference,Current,< 1 Month,Older,Total',
      'Lotus Interiors',
      '1 Dec 2026,15 Dec 2026,INV-1,,0,300,0,300',
      'Total Lotus Interiors,,,,0,300,0,300',
      'Total Solutions',
      '2 Dec 2026,16 Dec 2026,INV-2,,0,50,0,50',
      'Total Total Solutions,,,,0,50,0,50',
      'Total,,,,0,350,0,350',
    );

    expect(readSheets(file)).toMatchObject({
      mapping: { kind: 'Outstanding' },
      bills: [
        'Lotus Interiors INV-1 2026-12-01 2026-12-15 300 300',
        'Total Solutions INV-2 2026-12-02 2026-12-16 50 50',
      ],
    });
  });
});
