import { computeReport, type ReportName } from '@chukta/core';

import { defineCompanyCallable, type Callable } from '../runtime/callable';
import { createReportCache } from './report-cache';

function defineReportCallable<Name extends ReportName>(name: Name): Callable<Name> {
  return defineCompanyCallable(name, 'read', (request: { companyId: string }, context) =>
    computeReport(name, request, {
      reader: context.database,
      now: context.getNow(),
      cache: createReportCache(context, request.companyId),
    }),
  );
}

export const getCashForecast = defineReportCallable('getCashForecast');
export const getCollectionsReport = defineReportCallable('getCollectionsReport');
export const getAgeingReport = defineReportCallable('getAgeingReport');
export const getLedgerTotals = defineReportCallable('getLedgerTotals');
export const getRemindersReport = defineReportCallable('getRemindersReport');
export const listFigureRecords = defineReportCallable('listFigureRecords');
export const exportLedger = defineReportCallable('exportLedger');
export const exportCustomerHealth = defineReportCallable('exportCustomerHealth');
