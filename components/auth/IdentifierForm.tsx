import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { requestSignInCode } from '@/db/auth';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServices } from '@/services/services';

import { AddressField, typedAddressSchema } from './AddressField';

/** Signing up and signing in differ only in their words: a first code creates the user. */
export function IdentifierForm({ mode }: { mode: 'signUp' | 'signIn' }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const form = useSchemaForm({
    schema: typedAddressSchema,
    defaultValues: { kind: 'Email', value: '' },
    async onSubmit({ value }) {
      await requestSignInCode(services, value);
      router.push('/verify');
    },
  });

  return (
    <FormScreen isPlain submitLabel={t('auth.sendCode')} form={{ submit: form.submit }}>
      <Column gap="xl">
        <Column gap="md">
          <Text variant="display" role="heading">
            {t(`auth.${mode}.title`)}
          </Text>
          <Text color="textSecondary">{t('auth.intro')}</Text>
        </Column>
        <AddressField form={form} isOwn />
      </Column>
      <Row gap="sm">
        <Text variant="secondary" color="textSecondary">
          {t(`auth.${mode}.switchPrompt`)}
        </Text>
        {mode === 'signUp' ? (
          <TextLink label={t('auth.signIn.action')} onPress={() => router.replace('/sign-in')} />
        ) : (
          <TextLink label={t('auth.signUp.action')} onPress={() => router.replace('/sign-up')} />
        )}
      </Row>
    </FormScreen>
  );
}
