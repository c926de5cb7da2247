import type { Customer } from '@chukta/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceRow } from '@/components/invoices/InvoiceRow';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Row } from '@/components/ui/Stack';
import { useCompany } from '@/db/company-scope';
import { useCustomerInvoices, type InvoiceScope } from '@/db/invoice';

import { createSection, type Section } from './section';

const SCOPES = ['open', 'all'] as const;

export function useInvoicesSection(customer: Customer): Section {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const [scope, setScope] = useState<InvoiceScope>('open');
  const options = SCOPES.map((value) => ({ value, label: t(`invoices.scopes.${value}`) }));

  return createSection(useCustomerInvoices(customer.id, scope), (invoice) => <InvoiceRow invoice={invoice} />, {
    errorTitle: t('overdue.loadFailed'),
    empty: { icon: 'file-text', message: t(`invoices.empty.${scope}`) },
    toolbar: (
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
    ),
  });
}
