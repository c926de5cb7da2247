import type { Membership } from '@chukta/core';
import { Redirect } from 'expo-router';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadableView } from '@/components/ui/LoadableView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCompanyScope } from '@/db/company';
import { CompanyScopeContext } from '@/db/company-scope';
import type { Loadable } from '@/db/loadable';
import { useActiveMembership } from '@/db/membership';
import { UserScopeContext } from '@/db/user-scope';
import { useSession } from '@/store/session';

export function UserGuard({ children }: PropsWithChildren): ReactNode {
  const userId = useSession((session) => session.userId);
  const scope = useContext(UserScopeContext);
  if (!userId) return <Redirect href="/welcome" />;
  return scope && children;
}

export function CompanyGuard({ children }: PropsWithChildren): ReactNode {
  const membership = useActiveMembership();
  if (membership.data === undefined) return <PendingScreen source={membership} />;
  if (membership.data === null) return <Redirect href="/companies/new" />;
  return (
    <CompanyProvider key={membership.data.companyId} membership={membership.data}>
      {children}
    </CompanyProvider>
  );
}

function CompanyProvider({ membership, children }: PropsWithChildren<{ membership: Membership }>): ReactNode {
  const scope = useCompanyScope(membership);
  if (!scope.data) return <PendingScreen source={scope} />;
  return <CompanyScopeContext value={scope.data}>{children}</CompanyScopeContext>;
}

function PendingScreen({ source }: { source: Loadable<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} hasBackButton={false}>
      <ScrollBody>
        <LoadableView source={source} errorTitle={t('shell.companyLoadFailed')}>
          {() => null}
        </LoadableView>
      </ScrollBody>
    </Screen>
  );
}
