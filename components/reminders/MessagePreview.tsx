import type { MessagePart } from '@chukta/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

export function MessagePreview({ parts }: { parts: MessagePart[] }): ReactNode {
  return (
    <View style={useStyles().bubble}>
      <Text>
        {parts.map(({ text, placeholder }, index) => (
          <Text key={index} weight={placeholder && placeholder !== 'customer' ? 'bold' : 'regular'}>
            {text}
          </Text>
        ))}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: { padding: 14, borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted },
}));
