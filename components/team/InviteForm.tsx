import { api } from '@chukta/core';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { navigateBack } from '@/components/ui/navigation';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { useCompany } from '@/db/company-scope';
import { useTeamCommand } from '@/db/team';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toast';

import { RolePicker } from './RolePicker';

const schema = api.inviteMember.request.pick({ email: true, role: true });

export function InviteForm(): ReactNode {
  const { t } = useTranslation();
  const { company } = useCompany();
  const sendCommand = useTeamCommand();

  const form = useSchemaForm({
    schema,
    defaultValues: { email: '', role: 'Collector' },
    async onSubmit(fields) {
      await sendCommand('inviteMember', fields);
      playHaptic('success');
      showToast(t('team.invitationSent', { email: fields.email }));
      navigateBack();
    },
  });

  return (
    <FormScreen title={t('team.invite')} subtitle={company.name} submitLabel={t('team.sendInvitation')} form={form}>
      <Card>
        <TextField
          control={form.control}
          name="email"
          label={t('team.email')}
          hint={t('team.emailHint')}
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
          autoFocus
          returnKeyType="done"
        />
      </Card>
      <SectionHeading title={t('team.role')} />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}
