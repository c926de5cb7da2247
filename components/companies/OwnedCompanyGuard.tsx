import { hasPermission, type Company } from '@chukta/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DismissRedirect } from '@/components/shell/DismissRedirect';
import { PendingScreen } from '@/components/shell/PendingScreen';
import { useCompanyDocument } from '@/db/company';
import { useOwnMemberships } from '@/db/membership';

interface GuardProps {
  /** Shows while the company loads. */
  title: string;
  children: (company: Company) => ReactNode;
}

/** Provides the company that the route's `id` names, and leaves the screen unless the user owns it. */
export function OwnedCompanyGuard(props: GuardProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const membership = useOwnMemberships().data?.find(({ companyId }) => companyId === id);
  if (!membership || !hasPermission(membership.role, 'administer')) return <DismissRedirect href="/" />;
  return <CompanyLoader companyId={id} {...props} />;
}

function CompanyLoader({ companyId, title, children }: GuardProps & { companyId: string }): ReactNode {
  const company = useCompanyDocument(companyId);
  return company.data ? children(company.data) : <PendingScreen title={title} source={company} />;
}
