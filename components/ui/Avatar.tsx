import type { ReactNode } from 'react';

import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Column } from './Stack';
import { Text } from './Text';

function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

/** Decorates a row that also shows `name`, so a screen reader skips it. */
export function Avatar({ name }: { name: string }): ReactNode {
  return (
    <Column aria-hidden align="center" justify="center" style={useStyles().circle}>
      <Text variant="secondary" weight="semibold" color="primary" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  circle: { width: 40, height: 40, borderRadius: RADIUS.pill, backgroundColor: colors.primarySoft },
}));
