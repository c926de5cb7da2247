import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/components/auth/use-sign-out';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { SelectField } from '@/components/ui/SelectField';
import { TextLink } from '@/components/ui/TextLink';
import { callOnline } from '@/db/commands';
import { useActiveMembership } from '@/db/membership';
import { useUserScope } from '@/db/user-scope';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useLanguage } from '@/store/language';
import { selectCompany } from '@/store/session';

import { CompanyFields, companyFormSchema } from './CompanyFields';
import { JoinTeamSection } from './JoinTeamSection';
import { useCurrencyOptions } from './use-currency-options';

export function NewCompanyForm(): ReactNode {
  const { t } = useTranslation();
  const { server } = useUserScope();
  const signOut = useSignOut();
  const messageLanguage = useLanguage();
  const currencyOptions = useCurrencyOptions();
  const membership = useActiveMembership().data;
  const [requestId] = useState(randomUUID);
  const [isFirstCompany, setIsFirstCompany] = useState(false);
  const [createdCompanyId, setCreatedCompanyId] = useState<string | null>(null);

  const form = useSchemaForm({
    schema: companyFormSchema,
    defaultValues: { name: '', taxId: '', baseCurrency: 'INR' },
    async onSubmit(fields) {
      // Rupee books keep India's time, which is the default, wherever the device is.
      const timezone = fields.baseCurrency === 'INR' ? undefined : (getCalendars()[0].timeZone ?? undefined);
      const { companyId } = await callOnline(server, 'registerCompany', {
        ...fields,
        requestId,
        timezone,
        messageLanguage,
      });
      selectCompany(companyId);
      setCreatedCompanyId(companyId);
    },
  });
  const {
    field: { value: currency, onChange: setCurrency },
  } = useController({ control: form.control, name: 'baseCurrency' });

  // The next screen needs the new membership, which arrives by a listener and can trail the response.
  if (membership?.companyId === createdCompanyId) return <Redirect href="/connect" />;
  if (membership === null && !isFirstCompany) setIsFirstCompany(true);
  const wasInvitedMeanwhile = isFirstCompany && membership && membership.role !== 'Owner';
  if (wasInvitedMeanwhile) return <Redirect href="/" />;

  return (
    <FormScreen
      title={t('companies.createTitle')}
      hasBackButton={Boolean(membership)}
      actions={!membership && <TextLink label={t('settings.signOut')} onPress={signOut.start} />}
      submitLabel={t('companies.createTitle')}
      form={form}
    >
      <Card gap="lg">
        <CompanyFields form={form} autoFocus />
        <SelectField
          label={t('companies.baseCurrency')}
          hint={t('companies.baseCurrencyHint')}
          options={currencyOptions}
          value={currency}
          onChange={setCurrency}
        />
      </Card>
      {isFirstCompany && <JoinTeamSection />}
    </FormScreen>
  );
}
