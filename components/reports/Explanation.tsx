import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

/** A sentence that says what a chart or a figure shows. */
export function Explanation({ children }: { children: string }): ReactNode {
  return (
    <Text variant="secondary" color="textSecondary">
      {children}
    </Text>
  );
}
