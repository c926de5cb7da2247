import type { ReactNode } from 'react';

import { AddEmailFlow } from '@/components/settings/AddEmailFlow';

export default function AddEmailRoute(): ReactNode {
  return <AddEmailFlow />;
}
