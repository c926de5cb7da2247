import { getSignUpIdentifier, type Membership, type User } from '@chukta/core';
import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/auth/CodeForm';
import { useEndDeletedSession } from '@/components/auth/use-sign-out';
import { CompanyRow } from '@/components/companies/CompanyRow';
import { PendingScreen } from '@/components/shell/PendingScreen';
import { RowCard } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { navigateBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { callOnline } from '@/db/commands';
import { useOwnMemberships } from '@/db/membership';
import { useUserScope } from '@/db/user-scope';
import { useAction } from '@/hooks/use-action';

/** Lists what goes with the account, and then asks for a new code. */
export function DeleteAccountFlow({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { server } = useUserScope();
  const memberships = useOwnMemberships();
  const endDeletedSession = useEndDeletedSession();
  // The companies that were listed when the user asked for the code.
  const [listedCompanyIds, setListedCompanyIds] = useState<string[] | null>(null);
  const [owned, joined] = partition(memberships.data ?? [], ({ role }) => role === 'Owner');
  const identifier = getSignUpIdentifier(user);
  const title = t('profile.deletion.title');

  const requestCode = (): Promise<unknown> => callOnline(server, 'requestDeletionCode', {});
  const submit = useAction(async () => {
    await requestCode();
    setListedCompanyIds(owned.map(({ companyId }) => companyId));
  }, 'inline');

  if (listedCompanyIds) {
    return (
      <CodeForm
        identifier={identifier}
        destructiveLabel={title}
        onSubmit={(code) =>
          callOnline(server, 'deleteAccount', { code, ownedCompanyIds: listedCompanyIds }).then(endDeletedSession)
        }
        onResend={requestCode}
        changeLink={{ label: t('profile.deletion.keep'), onPress: navigateBack }}
      />
    );
  }
  if (!memberships.data) return <PendingScreen title={title} source={memberships} />;
  return (
    <FormScreen title={title} submitLabel={t('auth.sendCode')} isDestructive form={{ submit }}>
      <Notice tone="danger" icon="alert-triangle" message={t('profile.deletion.warning')} />
      <CompanyGroup kind="owned" memberships={owned} />
      <CompanyGroup kind="joined" memberships={joined} />
      <Notice tone="neutral" icon="shield" message={t('profile.deletion.codeNotice', { identifier })} />
    </FormScreen>
  );
}

function CompanyGroup({ kind, memberships }: { kind: 'owned' | 'joined'; memberships: Membership[] }): ReactNode {
  const { t } = useTranslation();
  if (memberships.length === 0) return null;
  return (
    <>
      <Column gap="xs">
        <SectionHeading title={t(`profile.deletion.${kind}Title`)} />
        <Text variant="secondary" color="textSecondary">
          {t(`profile.deletion.${kind}Hint`)}
        </Text>
      </Column>
      <RowCard>
        {memberships.map((membership) => (
          <CompanyRow key={membership.id} membership={membership} />
        ))}
      </RowCard>
    </>
  );
}
