import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getNetBalance, sumValues, type Invoice } from '@chukta/core';
import { concatRecords, parseTallyDocument, readTallyFiles, selectTallyCompany } from '@chukta/importers';
import { groupBy, sumBy } from 'es-toolkit';

import { createTallySource, findCompany } from '@/connector/src/tally/find-company';
import { TallyClient } from '@/connector/src/tally/tally-client';

import { TallyFake } from '../fakes/tally';
import { buildContext } from '../support/builders';
import { reconcileRecords, type SampleCheck } from './sample-check';

function readSample(directory: string, fileNames = readdirSync(directory).filter((name) => name.endsWith('.xml'))) {
  const files = fileNames.map((name) => ({ name, bytes: readFileSync(path.join(directory, name)) }));
  const { recordsBySource } = readTallyFiles(files, { today: buildContext().today });
  return reconcileRecords(concatRecords([...recordsBySource.values()]));
}

function listSales(directory: string) {
  return readSample(directory).invoices.filter(({ kind }) => kind === 'Sale');
}

function describeBill({ customerName, number, balance, dueDate }: Invoice) {
  return [customerName, number, balance, dueDate].join();
}

function verifyOutstandingTotals({ totals }: ReturnType<typeof readSample>) {
  assert.deepEqual([sumValues(totals.balanceByDueDate), totals.unallocated], [1_03_033_00, 6_000_00]);
}

/** Lists the companies as the live sync does, from a Tally that answers with the file's bytes. */
async function listCompaniesOverHttp(filePath: string) {
  const tally = new TallyFake([]);
  tally.onRequest = () => readFileSync(filePath);
  const { port, stopServer } = await tally.startServer();
  return new TallyClient(port, 10_000).listCompanies().finally(stopServer);
}

const REPORT_FILE_NAME = 'expected/bills-receivable.xml';

export const TALLY_CHECKS: SampleCheck[] = [
  {
    sample: 'outstandings',
    description: 'all 10 balances equal the books',
    verifySample(directory) {
      const { customers } = readSample(directory);
      assert.deepEqual(
        customers.map((customer) => getNetBalance(customer) === customer.closingBalance),
        Array(10).fill(true),
      );
    },
  },
  {
    sample: 'outstandings',
    description: 'the receivable and the unallocated credit',
    verifySample: (directory) => verifyOutstandingTotals(readSample(directory)),
  },
  {
    sample: 'outstandings',
    description: 'the balances and due dates of the part-paid bills',
    verifySample(directory) {
      const invoices = readSample(directory).invoices.filter(({ number }) => number.startsWith('OL-INV-00'));
      assert.deepEqual(
        invoices.map(({ number, balance, dueDate }) => [number, balance, dueDate]),
        [
          ['OL-INV-001', 6_000_00, '2025-05-15'],
          ['OL-INV-002', 4_000_00, '2025-06-04'],
        ],
      );
    },
  },
  {
    sample: 'outstandings',
    description: "Tally's report agrees, but for a supplier, two unapplied credits and an opening bill",
    verifySample(directory) {
      const ownBills = readSample(directory).invoices.map(describeBill);
      const reportBills = readSample(directory, [REPORT_FILE_NAME]).invoices;
      const differingNumbers = reportBills
        .filter((bill) => !ownBills.includes(describeBill(bill)))
        .map(({ number }) => number);
      assert.deepEqual(differingNumbers.sort(), ['OL-DN-001', 'OL-INV-101', 'OL-INV-301', 'OL-OPEN-001']);
    },
  },
  {
    sample: 'outstandings',
    description: 'the reports add nothing to the vouchers',
    verifySample(directory) {
      const bookFileNames = ['company.xml', 'groups.xml', 'ledgers.xml', 'vouchers.xml'];
      verifyOutstandingTotals(
        readSample(directory, [...bookFileNames, REPORT_FILE_NAME, 'expected/bills-payable.xml']),
      );
    },
  },
  {
    sample: 'billtrail',
    description: 'the balance after advances, a credit note and a post-dated receipt',
    verifySample(directory) {
      const { customers, invoices } = readSample(directory);
      assert.deepEqual(customers.map(getNetBalance), [11_000_00]);
      assert.equal(invoices.find(({ number }) => number === 'INV-2')?.balance, 3_000_00);
    },
  },
  {
    sample: 'reopen',
    description: 'bills debited after their settlement are open',
    verifySample(directory) {
      const openInvoices = readSample(directory).invoices.filter(({ isOpen }) => isOpen);
      assert.deepEqual([openInvoices.length, sumBy(openInvoices, ({ balance }) => balance)], [5, 3_850_00]);
    },
  },
  {
    sample: 'nested',
    description: 'ledgers in subgroups are customers',
    verifySample: (directory) => assert.equal(readSample(directory).customers.length, 9),
  },
  {
    sample: 'contacts',
    description: 'the customers and their contacts',
    verifySample(directory) {
      const { customers, contacts } = readSample(directory);
      assert.equal(customers.length, 8);
      assert.deepEqual(contacts.map(({ kind }) => kind).sort(), ['Email', 'Email', 'Mobile']);
    },
  },
  {
    sample: 'forex',
    description: 'the sales in the base currency',
    verifySample(directory) {
      const sales = listSales(directory);
      assert.deepEqual([sales.length, sumBy(sales, ({ amountBase }) => amountBase ?? 0)], [3, 8_60_13_641_25]);
    },
  },
  {
    sample: 'duplicate-lists',
    description: 'a line in both lists counts once',
    verifySample(directory) {
      const amounts = listSales(directory).map(({ amount }) => amount);
      assert.deepEqual(amounts, [1_050_00]);
    },
  },
  {
    sample: 'split',
    description: 'each company with the shared GUID is selected by its name',
    verifySample(directory) {
      const document = parseTallyDocument(readFileSync(path.join(directory, 'companies.xml')));
      const companyGroups = Object.values(groupBy(document.companies, ({ guid }) => guid));
      const splitCompanies = companyGroups.filter((companies) => companies.length > 1).flat();
      const startDates = splitCompanies.map(({ name }) => selectTallyCompany(document, name)?.booksFrom);
      assert.deepEqual(startDates, ['2025-04-01', '2026-04-01']);
    },
  },
  {
    sample: 'errors',
    description: 'each reply is refused with its cause',
    verifySample(directory) {
      assert.throws(() => readSample(directory, ['company-not-open.xml']), { reason: 'company-not-open' });
      assert.throws(() => readSample(directory, ['empty-collection.xml']), { reason: 'file-empty' });
    },
  },
  {
    sample: 'split',
    description: 'the live sync follows whichever company was chosen',
    async verifySample(directory) {
      const companies = await listCompaniesOverHttp(path.join(directory, 'companies.xml'));
      const found = companies.map((company) => findCompany(companies, createTallySource(company, companies, 0)));
      assert.ok(companies.length > 1);
      assert.deepEqual(found, companies);
    },
  },
  {
    sample: 'errors',
    description: 'each reply stops the live sync with "Company not open"',
    async verifySample(directory) {
      const source = { kind: 'Tally', port: 0, name: 'Lab', guid: 'lab', number: '1', latestBooksFrom: '' } as const;
      for (const name of ['company-not-open.xml', 'empty-collection.xml']) {
        const poll = async () => findCompany(await listCompaniesOverHttp(path.join(directory, name)), source);
        await assert.rejects(poll, { problem: 'company-not-open' });
      }
    },
  },
];
