import { reportFigureSchema } from '@chukta/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FigureRecordsScreen } from '@/components/reports/FigureRecordsScreen';

export default function FigureRecordsRoute(): ReactNode {
  const figure = reportFigureSchema.safeParse(useLocalSearchParams()).data;
  return figure ? <FigureRecordsScreen figure={figure} /> : <Redirect href="/reports" />;
}
