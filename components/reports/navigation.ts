import type { ReportFigure } from '@chukta/core';
import { isNil, omitBy } from 'es-toolkit';
import { router } from 'expo-router';

export function openFigureRecords(figure: ReportFigure): void {
  router.push({ pathname: '/reports/records', params: omitBy(figure, isNil) });
}
