import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StatusView } from '@/components/ui/StatusView';
import { useCompany } from '@/db/company-scope';
import { useOverview } from '@/db/summary';

/** A report with too little data. A company without customers is offered the ways to add some. */
export function EmptyReport({ children, ...statusProps }: ComponentProps<typeof StatusView>): ReactNode {
  const { t } = useTranslation();
  const { canAdminister, canCollect } = useCompany();
  const isNewCompany = useOverview().data?.totals.customerCount === 0;

  return (
    <StatusView {...statusProps}>
      {children}
      {isNewCompany && canAdminister && <Button label={t('reports.connect')} onPress={() => router.push('/connect')} />}
      {isNewCompany && canCollect && (
        <Button variant="soft" label={t('reports.addInvoice')} onPress={() => router.push('/invoices/new')} />
      )}
    </StatusView>
  );
}
