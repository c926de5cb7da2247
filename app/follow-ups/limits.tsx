import type { ReactNode } from 'react';

import { LimitsForm } from '@/components/followups/LimitsForm';
import { PermissionGuard } from '@/components/shell/PermissionGuard';

export default function FollowupLimitsRoute(): ReactNode {
  return (
    <PermissionGuard permission="administer">
      <LimitsForm />
    </PermissionGuard>
  );
}
