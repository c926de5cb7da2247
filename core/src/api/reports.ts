import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { ageingReportSchema } from '../reports/ageing-report';
import { collectionsReportSchema } from '../reports/collections-report';
import { figureRecordsSchema, reportFigureSchema } from '../reports/figure-records';
import { forecastReportSchema } from '../reports/forecast-report';
import { customerHealthSchema } from '../reports/health-report';
import { ledgerFilterSchema } from '../reports/ledger-filter';
import { ledgerExportSchema, ledgerTotalsSchema } from '../reports/ledger-report';
import { remindersReportSchema } from '../reports/reminders-report';
import { companyRequestSchema } from './endpoint';

/** One page of a table's rows. Null asks for all of them, for an export. */
const rowRangeSchema = z.object({ offset: z.int().min(0), limit: z.int().min(1).max(500) }).nullable();
export type RowRange = z.infer<typeof rowRangeSchema>;

const ledgerRequestSchema = companyRequestSchema.extend({ filter: ledgerFilterSchema });

/** The reports that need more documents than a screen may read. None of them changes a company's data. */
export const reportsApi = {
  getCashForecast: { request: companyRequestSchema, response: forecastReportSchema },
  getCollectionsReport: { request: companyRequestSchema, response: collectionsReportSchema },
  getAgeingReport: {
    /** A null `asOfDate` asks for the current balances. */
    request: companyRequestSchema.extend({ asOfDate: calendarDateSchema.nullable(), rowRange: rowRangeSchema }),
    response: ageingReportSchema,
  },
  getLedgerTotals: { request: ledgerRequestSchema, response: ledgerTotalsSchema },
  getRemindersReport: {
    request: companyRequestSchema.extend({ dayCount: z.int().min(1).max(90) }),
    response: remindersReportSchema,
  },
  listFigureRecords: {
    request: companyRequestSchema.extend({ figure: reportFigureSchema, rowRange: rowRangeSchema }),
    response: figureRecordsSchema,
  },
  exportLedger: { request: ledgerRequestSchema, response: ledgerExportSchema },
  exportCustomerHealth: { request: companyRequestSchema, response: z.object({ rows: z.array(customerHealthSchema) }) },
};

export type ReportName = keyof typeof reportsApi;

export type ReportsErrorReason = 'export-too-large';
