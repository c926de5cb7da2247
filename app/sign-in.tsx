import type { ReactNode } from 'react';

import { IdentifierForm } from '@/components/auth/IdentifierForm';

export default function SignInRoute(): ReactNode {
  return <IdentifierForm mode="signIn" />;
}
