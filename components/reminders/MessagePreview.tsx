import { joinMessageParts, type MessagePart } from '@chukta/core';
import { useState, type ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

const COLLAPSED_LINE_COUNT = 4;

interface MessagePreviewProps {
  parts: MessagePart[];
  /** Shows only the first lines until it is tapped, which keeps what follows it in view. */
  isCollapsible?: boolean;
}

export function MessagePreview({ parts, isCollapsible }: MessagePreviewProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  const bubble = (
    <Row align="flex-end" justify="space-between" style={styles.bubble}>
      <Text numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {parts.map(({ text, placeholder }, index) => (
          <Text key={index} weight={placeholder && placeholder !== 'customer' ? 'bold' : 'regular'}>
            {text}
          </Text>
        ))}
      </Text>
      {isCollapsible && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
    </Row>
  );

  if (!isCollapsible) return bubble;
  return (
    <Touchable label={joinMessageParts(parts)} aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      {bubble}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: { padding: 14, borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted },
}));
