import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import type { Tone } from './tone';

interface StatusViewProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** An empty or error state. Its children are the buttons for the next step. */
export function StatusView({ icon, tone, title, message, children }: StatusViewProps): ReactNode {
  return (
    <Column gap="lg" justify="center" style={styles.container}>
      <Column gap="sm" align="center">
        <IconTile icon={icon} tone={tone} size={80} isRound />
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {Boolean(children) && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 400, padding: SPACING.xl },
});
