import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { SignedOutLayout } from '@/components/auth/SignedOutLayout';
import { useSession } from '@/store/session';

import { CompanyGuard, UserGuard } from './RouteGuards';

const SIGNED_OUT_ROUTES = ['welcome', 'sign-up', 'sign-in', 'verify'];
const ROUTES_WITHOUT_COMPANY = ['companies/new', 'settings/email', 'settings/delete-account'];

/** Every route needs a user and a company unless it is listed above. Sheets open inside those providers. */
function guardRoute({ route, children }: { route: { name: string }; children: ReactNode }): ReactElement {
  const screen = <BottomSheetModalProvider>{children}</BottomSheetModalProvider>;
  if (route.name === '+not-found') return screen;
  if (SIGNED_OUT_ROUTES.includes(route.name)) return <SignedOutLayout>{screen}</SignedOutLayout>;
  return (
    <UserGuard>
      {ROUTES_WITHOUT_COMPANY.includes(route.name) ? screen : <CompanyGuard>{screen}</CompanyGuard>}
    </UserGuard>
  );
}

export function RootStack(): ReactNode {
  const isSignedOut = useSession((session) => session.userId === null);
  return (
    <Stack screenOptions={{ headerShown: false }} screenLayout={guardRoute}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={isSignedOut}>
        {SIGNED_OUT_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
    </Stack>
  );
}
