import { gradeSchema } from '@chukta/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DebtorRow } from '@/components/reports/DebtorRow';
import { describeGrade } from '@/components/reports/labels';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { useGradeCustomers } from '@/db/reports';

/** Without a `grade` parameter, lists the customers that have no grade. */
export default function GradeRoute(): ReactNode {
  const { t } = useTranslation();
  const grade = gradeSchema.safeParse(useLocalSearchParams().grade).data ?? null;
  const customers = useGradeCustomers(grade);

  return (
    <Screen title={describeGrade(grade)} subtitle={t('reports.health.title')} source={customers}>
      <PagedList
        source={customers}
        renderRow={(customer) => <DebtorRow customer={customer} />}
        errorTitle={t('reports.loadFailed')}
        emptyView={
          <StatusView
            icon="users"
            title={t('reports.health.emptyGradeTitle')}
            message={t('reports.health.emptyGradeMessage')}
          />
        }
      />
    </Screen>
  );
}
