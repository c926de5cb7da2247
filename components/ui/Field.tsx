import type { PropsWithChildren, ReactNode } from 'react';

import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { ErrorText } from './ErrorText';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or its hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Column style={useStyles().field}>
      <Text variant="secondary" weight="medium" color="textSecondary">
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function FieldFrame({
  isFocused,
  hasError,
  children,
}: PropsWithChildren<{ isFocused?: boolean; hasError: boolean }>): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" style={[styles.frame, isFocused && styles.focusedFrame, hasError && styles.invalidFrame]}>
      {children}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  focusedFrame: { paddingHorizontal: 13, borderWidth: 2, borderColor: colors.primary },
  invalidFrame: { paddingHorizontal: 13, borderWidth: 2, borderColor: colors.danger },
}));
