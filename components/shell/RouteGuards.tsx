import type { Membership } from '@chukta/core';
import { Redirect } from 'expo-router';
import { Fragment, useContext, type PropsWithChildren, type ReactNode } from 'react';

import { useCompanyScope } from '@/db/company';
import { CompanyScopeContext } from '@/db/company-scope';
import { useActiveMembership } from '@/db/membership';
import { UserScopeContext } from '@/db/user-scope';
import { useDemo } from '@/store/demo';
import { useSession } from '@/store/session';

import { DismissRedirect } from './DismissRedirect';
import { PendingScreen } from './PendingScreen';

export function UserGuard({ children }: PropsWithChildren): ReactNode {
  const userId = useSession((session) => session.userId);
  const isDemo = useDemo((demo) => demo.isOpen);
  const scope = useContext(UserScopeContext);
  if (!userId && !isDemo) return <Redirect href="/welcome" />;
  // A mounted read stays with the query client that it started with.
  return scope && <Fragment key={scope.userId}>{children}</Fragment>;
}

export function CompanyGuard({ children }: PropsWithChildren): ReactNode {
  const membership = useActiveMembership();
  if (membership.data === undefined) return <PendingScreen hasBackButton={false} source={membership} />;
  if (membership.data === null) return <DismissRedirect href="/companies/new" />;
  return (
    <CompanyProvider key={membership.data.companyId} membership={membership.data}>
      {children}
    </CompanyProvider>
  );
}

function CompanyProvider({ membership, children }: PropsWithChildren<{ membership: Membership }>): ReactNode {
  const scope = useCompanyScope(membership);
  if (!scope.data) return <PendingScreen hasBackButton={false} source={scope} />;
  return <CompanyScopeContext value={scope.data}>{children}</CompanyScopeContext>;
}
