import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceRow } from '@/components/invoices/InvoiceRow';
import { EmptySection } from '@/components/records/DetailParts';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Stack';
import { useCompany } from '@/db/company-scope';
import { useCustomerInvoices, type InvoiceScope } from '@/db/invoice';

import type { SectionProps } from './section-props';

const SCOPES = ['open', 'all'] as const;

export function InvoicesSection({ customer, header }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const [scope, setScope] = useState<InvoiceScope>('open');
  const invoices = useCustomerInvoices(customer.id, scope);
  const options = SCOPES.map((value) => ({ value, label: t(`invoices.scopes.${value}`) }));

  return (
    <PagedList
      source={invoices}
      errorTitle={t('overdue.loadFailed')}
      renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
      emptyView={<EmptySection icon="file-text" message={t(`invoices.empty.${scope}`)} />}
      header={
        <>
          {header}
          <Row gap="sm" justify="space-between">
            <ChipGroup label={t('invoices.scopeLabel')} options={options} value={scope} onChange={setScope} />
            {canCollect && customer.source === 'Manual' && (
              <Button
                isCompact
                variant="soft"
                icon="plus"
                label={t('invoices.add')}
                onPress={() => router.push(`/invoices/new?customerId=${customer.id}`)}
              />
            )}
          </Row>
        </>
      }
    />
  );
}
