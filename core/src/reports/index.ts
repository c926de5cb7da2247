export { getAgedBalance, type AgeingReport, type CustomerAgeing } from './ageing-report';
export {
  COLLECTION_PERIOD_DAY_COUNT,
  listMonthlyDaysToPay,
  type CollectionsReport,
  type MonthlyDaysToPay,
} from './collections-report';
export { computeReport, isReportName } from './compute-report';
export { toBaseTotal } from './currency-sums';
export { reportFigureSchema, type FigureRecords, type ReportFigure } from './figure-records';
export type { ForecastHorizon, ForecastReport } from './forecast-report';
export {
  createDebtorsQuery,
  createGradeQuery,
  createSlowdownQuery,
  getSharePercent,
  listGradeTotals,
  type CustomerHealth,
} from './health-report';
export { createLedgerReportQuery, type LedgerFilter } from './ledger-filter';
export type { LedgerExport, LedgerTotals } from './ledger-report';
export {
  getMonthPeriod,
  getPresetPeriod,
  getTrailingPeriod,
  PERIOD_PRESETS,
  type PeriodPreset,
  shiftMonth,
  type ReportPeriod,
  type YearType,
} from './periods';
export { getProjectedWeekPeriod } from './projection-report';
export { readCustomer } from './read-records';
export {
  PAID_AFTER_REMINDER_DAY_COUNT,
  reminderTallySchema,
  type ReminderFigures,
  type RemindersReport,
} from './reminders-report';
export type { ReportCache } from './report-context';
export type { ReportRecord } from './report-record';
export {
  getSalesChangePercent,
  getTurnover,
  listRecentSalesMonths,
  listTurnoverYears,
  listYearMonths,
  type Turnover,
} from './sales-report';
