import type { ReactNode } from 'react';

import { IdentifierForm } from '@/components/auth/IdentifierForm';

export default function SignUpRoute(): ReactNode {
  return <IdentifierForm mode="signUp" />;
}
