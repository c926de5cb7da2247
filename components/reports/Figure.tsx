import type { Sums } from '@chukta/core';
import { compact } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { UnconvertedNote } from '@/components/ui/UnconvertedNote';

import { Explanation } from './Explanation';

interface FigureProps {
  label: string;
  value: string;
  unconverted?: Sums;
  /** What a screen reader says first, where several figures share `label`. */
  groupLabel?: string;
  /** Opens the records behind the figure. */
  onPress?: () => void;
  /** Lets three share a line in place of two. */
  isNarrow?: boolean;
}

/** Holds `Figure`s, which wrap when their values do not fit. */
export function FigureGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Row gap="sm" align="flex-start" canWrap>
      {children}
    </Row>
  );
}

export function Figure({ label, value, unconverted = {}, groupLabel, onPress, isNarrow }: FigureProps): ReactNode {
  const content = (
    <>
      <Explanation>{label}</Explanation>
      <Row gap="xs">
        <Text variant="heading">{value}</Text>
        {onPress && <Icon name="chevron-right" size={14} color="textSecondary" />}
      </Row>
    </>
  );

  return (
    <Column style={isNarrow ? styles.narrow : styles.regular}>
      {onPress ? (
        <Touchable label={compact([groupLabel, label, value]).join(', ')} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <Column accessible style={styles.plainContent}>
          {content}
        </Column>
      )}
      <UnconvertedNote amountsByCurrency={unconverted} />
    </Column>
  );
}

const styles = StyleSheet.create({
  regular: { minWidth: '48%', maxWidth: '100%' },
  narrow: { minWidth: '30%' },
  plainContent: { paddingVertical: 2 },
});
