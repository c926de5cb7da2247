import { hasPermission, type Permission } from '@chukta/core';
import { Redirect } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { useCompany } from '@/db/company-scope';

/** Leaves a screen that the user's role does not allow, also when the role changes while it is open. */
export function PermissionGuard({ permission, children }: PropsWithChildren<{ permission: Permission }>): ReactNode {
  return hasPermission(useCompany().role, permission) ? children : <Redirect href="/" />;
}
