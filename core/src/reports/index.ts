export { getAgedBalance, type AgedBalance, type AgeingReport, type CustomerAgeing } from './ageing-report';
export {
  COLLECTION_PERIOD_DAY_COUNT,
  listMonthlyDaysToPay,
  type CollectionsReport,
  type MonthlyDaysToPay,
} from './collections-report';
export { computeReport, isReportName } from './compute-report';
export { toBaseTotal, type BaseTotal } from './currency-sums';
export { reportFigureSchema, type FigureRecords, type ReportFigure } from './figure-records';
export type { ForecastHorizon, ForecastReport } from './forecast-report';
export {
  createDebtorsQuery,
  createGradeQuery,
  createSlowdownQuery,
  getSharePercent,
  listGradeTotals,
  type CustomerHealth,
  type GradeTotal,
} from './health-report';
export { createLedgerReportQuery, type LedgerExportRow, type LedgerFilter, type LedgerTotals } from './ledger-report';
export {
  getMonthPeriod,
  getYearStartMonth,
  listMonthsUpTo,
  shiftMonth,
  type ReportPeriod,
  type YearType,
} from './periods';
export {
  PAID_AFTER_REMINDER_DAY_COUNT,
  reminderTallySchema,
  type ReminderFigures,
  type RemindersReport,
} from './reminders-report';
export type { ReportCache } from './report-context';
export type { ReportRecord } from './report-record';
export { getSalesChangePercent, getTurnover, listTurnoverYears, listYearMonths } from './sales-report';
