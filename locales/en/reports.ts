import type { ReportsErrorReason } from '@chukta/core';

export const reports = { title: 'Reports' };

export const reportsErrors: Record<ReportsErrorReason, string> = {
  'export-too-large': 'A file can hold at most 50,000 rows. Choose a shorter period.',
};
