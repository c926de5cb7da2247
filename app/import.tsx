import type { ReactNode } from 'react';

import { ImportFlow } from '@/components/imports/ImportFlow';
import { PermissionGuard } from '@/components/shell/PermissionGuard';

export default function ImportRoute(): ReactNode {
  return (
    <PermissionGuard permission="administer">
      <ImportFlow />
    </PermissionGuard>
  );
}
