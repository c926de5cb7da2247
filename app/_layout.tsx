import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { RootStack } from '@/components/shell/RootStack';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function AppLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
