import { describe, expect, it } from 'vitest';

import { buildCsv, buildWorkbook, readSheets, type WorkbookCell } from '@/test/support/sheet-reader';

describe('Vyapar', () => {
  const title = [['Generated on Feb 28, 2026 at 10:00 am'], []];
  const buildSaleReport = () =>
    buildWorkbook({
      'Sale Report': [
        ...title,
        'Date,Order No,Invoice No,Party Name,Party Phone No.,Transaction Type,Total Amount,Payment Type,Received/Paid Amount,Balance Due,Payment Status'.split(
          ',',
        ),
        ['25/02/2026', '', '1', 'कावेरी हार्डवेयर', '9876543210', 'Sale ', 1000, 'Cash', 0, 1000, 'Unpaid'],
        ['26/02/2026', '', '2', 'कावेरी हार्डवेयर', '', 'Sale ', 900, 'Cash', 400, 500, 'Partial'],
        ['27/02/2026', '', '1', 'कावेरी हार्डवेयर', '', 'Credit Note ', 150, 'Cash', 0, 150, 'Unpaid'],
        ['27/02/2026', '', '3', 'कावेरी हार्डवेयर', '', 'Sale[Cancelled] ', '', 'Cash', '', '', 'Cancelled'],
        [],
        ['', '', '', '', 'Total', '', 1750],
      ],
      'Item Details': [['Date', 'Item Name']],
    });
  const buildPayments = () =>
    buildWorkbook({
      'Custom Report': [
        ...title,
        'Date,Reference No,Party Name,Category Name,Type,Total,Payment Type,Paid,Received,Balance,Due Date,Status,Description'.split(
          ',',
        ),
        ['27/02/2026', '1', 'कावेरी हार्डवेयर', '', 'Payment-In ', 400, 'Cash', 0, 400, 0, '', 'Used'],
      ],
    });

  it('reads the sale report, whose unused credit note stays unallocated', async () => {
    expect(readSheets(await buildSaleReport())).toMatchObject({
      bills: ['कावेरी हार्डवेयर 1 2026-02-25 2026-02-25 1000 1000', 'कावेरी हार्डवेयर 2 2026-02-26 2026-02-26 900 500'],
      totals: { unallocated: 150_00, salesByMonth: { '2026-02': 1750_00 } },
      omissions: ['7 cancelled', '9 total'],
    });
  });

  it('does not take the number of a receipt for the number of an invoice', async () => {
    const [payment] = readSheets(await buildPayments()).records.payments;

    expect([payment?.amount, payment?.reference, payment?.invoiceRefs]).toEqual([400, undefined, undefined]);
  });

  it('gives a receipt without a reference to the invoice that the sale report shows it on', async () => {
    const { balances } = readSheets([await buildPayments(), await buildSaleReport()]);

    expect(balances).toEqual({ 1: 1000_00, 2: 500_00 });
  });

  it('reads the party report as contacts', async () => {
    const parties = buildCsv(
      'Name,Email,Phone No.,Address,GSTIN,Receivable Balance,Payable Balance',
      'कावेरी हार्डवेयर,,9123456780,,,1350,0',
    );

    expect(readSheets([await buildPayments(), parties]).records.customers).toMatchObject([
      { contacts: [{ value: '+919123456780' }] },
    ]);
  });
});

describe('Tally', () => {
  const buildDate = (day: number): WorkbookCell => [new Date(Date.UTC(2026, 5, day)), 'd-mmm-yy'];
  const buildDebit = (amount: number): WorkbookCell => [amount, '""0.00" Dr"'];
  const buildCredit = (amount: number): WorkbookCell => [amount, '""0.00" Cr"'];
  const buildReport = (name: string, ...rows: WorkbookCell[][]) =>
    buildWorkbook({
      [name]: [['Meridian Traders'], ['12 Market Road'], ['Pune'], [name], ['1-Jun-26 to 30-Jun-26'], ...rows],
    });
  const buildDayBook = () =>
    buildReport(
      'Day Book',
      ['Date', 'Particulars', 'Vch Type', 'Vch No.', 'Debit Amount', 'Credit Amount'],
      [null, null, null, null, 'Inwards Qty', 'Outwards Qty'],
      [buildDate(1), 'Kaveri Hardware', 'Sales', '1', 5000],
      [buildDate(2), 'Cash', 'Sales', '2', 80],
      [buildDate(3), 'Paper Mill', 'Purchase', '1', null, 700],
      [buildDate(4), 'Paper Mill', 'Payment', '1', 700],
      [buildDate(5), 'Kaveri Hardware', 'Receipt', '1', null, 2000],
    );
  const billsHeader = [
    ['Date', 'Ref. No.', "Party's Name", 'Opening', 'Pending', 'Due on', 'Overdue'],
    [null, null, null, 'Amount', 'Amount', null, 'by days'],
  ];

  it('reads the sales and receipts of the Day Book', async () => {
    expect(readSheets(await buildDayBook())).toMatchObject({
      bills: ['Kaveri Hardware 1 2026-06-01 2026-06-01 5000 3000'],
      omissions: ['7 heading', '9 not-receivable', '10 not-receivable', '11 not-receivable'],
    });
  });

  it('reads a known customer from a continuation row of the Journal Register', async () => {
    const journal = await buildReport(
      'Journal Register',
      ['Date', 'Particulars', null, null, 'Vch Type', 'Vch No.', 'Debit', 'Credit'],
      [null, null, null, null, null, null, 'Amount', 'Amount'],
      [buildDate(9), 'TDS Receivable', null, null, 'Journal', '4', buildDebit(100)],
      [null, 'Kaveri Hardware', null, null, null, null, null, buildCredit(100)],
      [null, 'Total:', null, null, null, null, 100, 100],
    );

    expect(readSheets([await buildDayBook(), journal]).balances).toEqual({ 1: 2900_00 });
  });

  it('takes the gross total of the columnar Sales Register', async () => {
    const file = await buildReport(
      'Sales Register',
      ['Date', 'Particulars', 'Voucher Type', 'Voucher No.', 'Value', 'Gross Total', 'Sales', 'GST'],
      [buildDate(1), 'Kaveri Hardware', 'Sales', '1', 1000, buildDebit(1180), buildCredit(1000), buildCredit(180)],
      [null, 'Grand Total', null, null, 1000, buildDebit(1180)],
    );

    expect(readSheets(file).bills).toEqual(['Kaveri Hardware 1 2026-06-01 2026-06-01 1180 1180']);
  });

  it('takes Cr from the number format in flat Bills Receivable named .xls', async () => {
    const file = await buildReport(
      'Bills Receivable',
      ...billsHeader,
      [buildDate(1), 'INV-1', 'Kaveri Hardware', buildDebit(5000), buildDebit(3000), buildDate(16), 14],
      [buildDate(5), 'ADV-1', 'Kaveri Hardware', buildCredit(500), buildCredit(500), buildDate(5), 25],
      [null, null, null, buildDebit(4500), buildDebit(2500)],
    );

    expect(readSheets({ ...file, name: 'Bills.xls' })).toMatchObject({
      bills: ['Kaveri Hardware INV-1 2026-06-01 2026-06-16 5000 3000'],
      totals: { unallocated: 500_00 },
      omissions: ['10 total'],
    });
  });

  it('follows the party rows of grouped Bills Receivable', async () => {
    const file = await buildReport(
      'Bills Receivable',
      ...billsHeader,
      [null, null, 'Kaveri Hardware'],
      [buildDate(1), 'INV-1', null, buildDebit(5000), buildDebit(3000), buildDate(16), 14],
      [null, null, null, buildDebit(5000), buildDebit(3000)],
      [null, null, 'Lotus Interiors'],
      [buildDate(2), 'INV-2', null, buildDebit(700), buildDebit(700), buildDate(17), 13],
    );

    expect(readSheets(file).bills).toEqual([
      'Kaveri Hardware INV-1 2026-06-01 2026-06-16 5000 3000',
      'Lotus Interiors INV-2 2026-06-02 2026-06-17 700 700',
    ]);
  });
});

describe('Busy', () => {
  it('sums the items of a sale, but not an unlabelled total', () => {
    const file = buildCsv(
      'Date,Vch/Bill No,Particulars,Item Details,Qty.,Unit,Price,Amount',
      '15-06-2026,41,Kaveri Hardware,Pipes,2,Pcs,100,200',
      ',,,Taps,1,Pcs,50,50',
      ',,,,3,,,250',
    );

    expect(readSheets(file).bills).toEqual(['Kaveri Hardware 41 2026-06-15 2026-06-15 250 250']);
  });

  it('reads outstanding bills with Dr in the text', () => {
    const file = buildCsv(
      'Date,Vch/Bill No.,Bill Amt.,Pending Amt.,Due Date,Days',
      'Kaveri Hardware,,,,,',
      '15-06-2026,41,"1,12,500.00 Dr","12,500.00 Dr",15-07-2026,9',
      'Total,,,"12,500.00 Dr",,',
    );

    expect(readSheets(file).bills).toEqual(['Kaveri Hardware 41 2026-06-15 2026-07-15 112500 12500']);
  });
});

describe('Marg', () => {
  const file = buildCsv(
    'MERIDIAN TRADERS',
    'PUNE',
    'BILL-WISE OUTSTANDING',
    'AS ON 30-09-2026',
    'PARTY NAME,BILL NO,BILL DATE,BILL AMT,RECEIVED,BALANCE,CUMULATIVE TOTAL,DUE DATE,DAYS,P.D.C,REMARK',
    'KAVERI MEDICOS,,,,,450,,,,,',
    ',A0012,02-Sep-26,1000,200,800,800,17-Sep-26,13,,',
    ',*R77,05-Sep-26,-100,0,-100,700,,,,',
    ',,06-Sep-26,-50,0,-50,650,,,,',
  );

  it('reads bills, entries on account and receipts without a number', () => {
    expect(readSheets(file)).toMatchObject({
      bills: ['KAVERI MEDICOS A0012 2026-09-02 2026-09-17 1000 800'],
      totals: { unallocated: 150_00 },
    });
  });

  it('takes the balance of a party row as the closing balance', () => {
    expect(readSheets(file).records.customers).toMatchObject([{ closingBalance: 450 }]);
  });
});
