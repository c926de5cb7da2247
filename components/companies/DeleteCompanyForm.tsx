import { matchesCompanyName, nameSchema, type Company } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card, RowCard } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { callOnline } from '@/db/commands';
import { useUserScope } from '@/db/user-scope';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { showToast } from '@/store/toast';

const CONSEQUENCES = [
  { key: 'records', icon: 'database' },
  { key: 'team', icon: 'users' },
  { key: 'books', icon: 'monitor' },
] as const;

/** `OwnedCompanyGuard` leaves this screen once the membership is gone. */
export function DeleteCompanyForm({ company }: { company: Company }): ReactNode {
  const { t } = useTranslation();
  const { server } = useUserScope();

  const form = useSchemaForm({
    schema: z.object({
      typedName: nameSchema.refine((text) => matchesCompanyName(company, text), 'company-name-mismatch'),
    }),
    defaultValues: { typedName: '' },
    async onSubmit({ typedName }) {
      await callOnline(server, 'deleteCompany', { companyId: company.id, typedName });
      showToast(t('companies.deletion.done', { name: company.name }));
    },
  });

  return (
    <FormScreen
      title={t('companies.deletion.title')}
      submitLabel={t('companies.deletion.title')}
      isDestructive
      form={{ submit: form.submit }}
    >
      <Notice tone="danger" icon="alert-triangle" message={t('companies.deletion.warning', { name: company.name })} />
      <RowCard>
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="neutral"
            title={t(`companies.deletion.${key}Title`)}
            subtitle={t(`companies.deletion.${key}Hint`)}
          />
        ))}
      </RowCard>
      <Card>
        <TextField
          control={form.control}
          name="typedName"
          label={t('companies.deletion.typedName')}
          placeholder={company.name}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
    </FormScreen>
  );
}
