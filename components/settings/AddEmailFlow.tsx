import { api } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/auth/CodeForm';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { navigateBack } from '@/components/ui/navigation';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { callOnline } from '@/db/commands';
import { useUserScope } from '@/db/user-scope';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { showToast } from '@/store/toast';

/** Asks for an address, and then for the code that was sent to it. */
export function AddEmailFlow(): ReactNode {
  const { t } = useTranslation();
  const { server } = useUserScope();
  const [email, setEmail] = useState<string | null>(null);

  const form = useSchemaForm({
    schema: api.requestEmailCode.request,
    defaultValues: { email: '' },
    async onSubmit(request) {
      await callOnline(server, 'requestEmailCode', request);
      setEmail(request.email);
    },
  });

  async function verifyEmail(request: { email: string; code: string }): Promise<void> {
    await callOnline(server, 'verifyEmail', request);
    showToast(t('profile.emailVerified'));
    navigateBack();
  }

  if (email !== null) {
    return (
      <CodeForm
        identifier={email}
        onSubmit={(code) => verifyEmail({ email, code })}
        onResend={() => callOnline(server, 'requestEmailCode', { email })}
        changeLink={{ label: t('profile.changeEmail'), onPress: () => setEmail(null) }}
      />
    );
  }
  return (
    <FormScreen title={t('profile.addEmail')} submitLabel={t('auth.sendCode')} form={{ submit: form.submit }}>
      <Card>
        <TextField
          control={form.control}
          name="email"
          label={t('profile.email')}
          hint={t('profile.addEmailIntro')}
          {...EMAIL_INPUT_PROPS}
          autoComplete="email"
          autoFocus
          returnKeyType="send"
          onSubmitEditing={form.submit.start}
        />
      </Card>
    </FormScreen>
  );
}
