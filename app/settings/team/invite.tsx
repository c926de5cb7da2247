import type { ReactNode } from 'react';

import { PermissionGuard } from '@/components/shell/PermissionGuard';
import { InviteForm } from '@/components/team/InviteForm';

export default function InviteRoute(): ReactNode {
  return (
    <PermissionGuard permission="administer">
      <InviteForm />
    </PermissionGuard>
  );
}
