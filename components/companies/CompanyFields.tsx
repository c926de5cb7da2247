import { currencySchema, nameSchema, taxIdSchema } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '@/components/ui/TextField';
import type { SchemaForm } from '@/hooks/use-schema-form';

export const companyFormSchema = z.object({ name: nameSchema, taxId: taxIdSchema, baseCurrency: currencySchema });

interface CompanyFieldsProps {
  form: SchemaForm<z.input<typeof companyFormSchema>, z.output<typeof companyFormSchema>>;
  autoFocus?: boolean;
}

export function CompanyFields({ form, autoFocus }: CompanyFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('companies.name')}
        hint={t('companies.createIntro')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('taxId')}
      />
      <TextField
        control={form.control}
        name="taxId"
        label={t('companies.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
