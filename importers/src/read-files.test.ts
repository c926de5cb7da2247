import { expect, it } from 'vitest';

import { buildCsv, readSheets } from '@/test/support/sheet-reader';

import { addBalancingAdjustments } from './balancing-adjustments';

const buildReport = (...rows: string[]) => buildCsv('Date,Ref. No.,Party,Pending Amount', ...rows);
const firstReport = buildReport('2026-11-01,A,Kaveri Hardware,1000', '2026-11-02,B,Lotus Interiors,700');
const secondReport = buildReport('2026-11-01,A,Kaveri Hardware,400');

it('gives the same records when a file is read again on a later day', () => {
  const { records, history } = readSheets(firstReport);

  expect(readSheets(firstReport, { history, today: '2027-02-01' }).records).toEqual(records);
});

it('keeps the first amount of a bill whose pending amount falls', () => {
  const { bills } = readSheets(secondReport, { history: readSheets(firstReport).history });

  expect(bills).toEqual(['Kaveri Hardware A 2026-11-01 2026-11-01 1000 400']);
});

it('settles on request a bill that the next report no longer lists', () => {
  const { balances } = readSheets(secondReport, {
    history: readSheets(firstReport).history,
    shouldSettleUnlisted: true,
  });

  expect(balances).toEqual({ A: 400_00, B: 0 });
});

it('does not settle a bill whose row is rejected', () => {
  const faultyReport = buildReport('2026-11-01,A,Kaveri Hardware,400', '2026-11-02,B,Lotus Interiors,7OO');

  expect(readSheets([firstReport, faultyReport], { shouldSettleUnlisted: true }).balances.B).toBe(700_00);
});

it('does not let an older report undo a newer one', () => {
  const { history } = readSheets(secondReport, {
    history: readSheets(firstReport, { today: '2027-01-01' }).history,
    shouldSettleUnlisted: true,
  });

  expect(readSheets(firstReport, { history }).balances).toEqual({ A: 400_00, B: 0 });
});

it('ends a credit that the next report no longer lists', () => {
  const reportWithCredit = buildReport('2026-11-01,A,Kaveri Hardware,1000', '2026-11-05,ADV,Kaveri Hardware,600 Cr');

  expect(readSheets([reportWithCredit, secondReport]).records.payments).toEqual([]);
});

it('keeps two equal receipts of one day', () => {
  const file = buildCsv(
    'Customer,Payment Date,Amount',
    'Kaveri Hardware,2026-12-01,500',
    'Kaveri Hardware,2026-12-01,500',
  );

  expect(readSheets(file).totals.unallocated).toBe(1000_00);
});

it('reads the date on which an invoice was paid as a receipt', () => {
  const file = buildCsv(
    'Customer,Invoice No,Invoice Date,Amount,Paid Date',
    'Kaveri Hardware,A,2026-11-01,500,2026-12-20',
  );

  expect(readSheets(file).records.payments).toMatchObject([{ kind: 'Receipt', date: '2026-12-20', amount: 500 }]);
});

it('shows the part paid without a date as an Adjustment', () => {
  const file = buildCsv('Customer,Invoice No,Date,Amount,Balance', 'Kaveri Hardware,A,2026-11-01,500,120.50');

  expect(addBalancingAdjustments(readSheets(file).records).payments).toMatchObject([
    { kind: 'Adjustment', amount: 379.5, invoiceRefs: [{ number: 'A', amount: 379.5 }] },
  ]);
});
