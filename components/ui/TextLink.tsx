import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import type { ColorName } from './tone';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Marks a link that opens another screen. */
  hasChevron?: boolean;
}

export function TextLink({ label, onPress, color = 'primary', hasChevron }: TextLinkProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress}>
      <Row gap="xs" justify="flex-end">
        <Text variant="secondary" weight="semibold" color={color}>
          {label}
        </Text>
        {hasChevron && <Icon name="chevron-right" size={16} color={color} />}
      </Row>
    </Touchable>
  );
}
