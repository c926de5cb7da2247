import { getOverview, type Overview, type Totals } from '@chukta/core';
import { useMemo } from 'react';

import { useSingleton } from './company';
import { useCompany } from './company-scope';
import type { Loadable } from './loadable';

export interface CompanyOverview extends Overview {
  totals: Totals;
}

export function useOverview(): Loadable<CompanyOverview> {
  const { today } = useCompany();
  const summary = useSingleton('summary');
  const totals = summary.data?.totals;
  const data = useMemo(() => totals && { ...getOverview(totals, today), totals }, [totals, today]);
  return { ...summary, data };
}
