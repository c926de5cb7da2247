import { hasPermission, type Permission } from '@chukta/core';
import type { PropsWithChildren, ReactNode } from 'react';

import { useCompany } from '@/db/company-scope';

import { DismissRedirect } from './DismissRedirect';

/** Leaves a screen that the user's role does not allow, also when the role changes while it is open. */
export function PermissionGuard({ permission, children }: PropsWithChildren<{ permission: Permission }>): ReactNode {
  return hasPermission(useCompany().role, permission) ? children : <DismissRedirect href="/" />;
}
