import { getCompanyPath, type Company } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmitEdit } from '@/components/records/use-submit-edit';
import { Card, RowCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack } from '@/components/ui/navigation';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/use-schema-form';

import { CompanyFields, companyFormSchema } from './CompanyFields';
import { useCurrencyOptions } from './use-currency-options';

export function EditCompanyForm({ company }: { company: Company }): ReactNode {
  const { t } = useTranslation();
  const submitEdit = useSubmitEdit();
  const currency = useCurrencyOptions().find(({ value }) => value === company.baseCurrency);

  const form = useSchemaForm({
    schema: companyFormSchema,
    defaultValues: { name: company.name, taxId: company.taxId ?? '', baseCurrency: company.baseCurrency },
    async onSubmit({ name, taxId }) {
      await submitEdit(
        'updateDocument',
        { path: getCompanyPath(company.id), fields: { name, taxId: taxId || null } },
        { title: t('companies.detailsChange'), subtitle: name, appliedMessage: t('companies.saved') },
      );
      navigateBack();
    },
  });

  return (
    <FormScreen title={t('companies.editTitle')} submitLabel={t('companies.save')} form={form}>
      <Card gap="lg">
        <CompanyFields form={form} />
        <Field label={t('companies.baseCurrency')}>
          <Text>{currency?.label ?? company.baseCurrency}</Text>
        </Field>
      </Card>
      <RowCard>
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t('companies.deletion.title')}
          subtitle={t('companies.deletion.hint')}
          onPress={() => router.push(`/companies/delete/${company.id}`)}
        />
      </RowCard>
    </FormScreen>
  );
}
