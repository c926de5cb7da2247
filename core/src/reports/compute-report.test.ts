import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildAccount, buildInvoice } from '@/test/support/builders';
import { createReportCompany } from '@/test/support/report-company';

const invoices = range(5010).map((index) => buildInvoice({ id: `INV-${index}`, amount: 5010 - index }));
const { getReport } = createReportCompany([buildAccount({ invoices })]);

it.each([
  ['across the end of a cached block', 4998, [12, 11, 10, 9]],
  ['in a later block', 5008, [2, 1]],
])('returns a page of a figure’s records %s', async (_description, offset, amounts) => {
  const page = await getReport('listFigureRecords', { figure: { type: 'open' }, rowRange: { offset, limit: 4 } });

  expect(page).toMatchObject({ total: { recordCount: 5010 }, rows: amounts.map((amount) => ({ amount })) });
});
