import { formatMobile } from '@chukta/core';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/auth/CodeForm';
import { navigateBack } from '@/components/ui/navigation';
import { requestSignInCode, signInWithCode, usePendingSignIn } from '@/db/auth';
import { useServices } from '@/services/services';

export default function VerifyRoute(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { identifier } = usePendingSignIn();
  if (!identifier) return <Redirect href="/sign-in" />;
  const isEmail = identifier.includes('@');

  return (
    <CodeForm
      identifier={isEmail ? identifier : formatMobile(identifier)}
      onSubmit={(code) => signInWithCode(services, identifier, code)}
      onResend={() => requestSignInCode(services, identifier)}
      changeLink={{ label: t(isEmail ? 'auth.changeEmail' : 'auth.changeMobile'), onPress: navigateBack }}
    />
  );
}
