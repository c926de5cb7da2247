import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';

/** On a narrower screen the buttons drop their icons, so that three still share a line. */
const MIN_WIDTH_FOR_ICONS = 390;

export type FooterButton = ComponentProps<typeof Button>;

/** A footer's buttons, on one line while their labels fit. The last one is the main action. */
export function FooterButtons({ buttons }: { buttons: FooterButton[] }): ReactNode {
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <Row canWrap gap="sm">
      {buttons.map((button, index) => (
        <View key={button.label} style={styles.cell}>
          <Button
            variant={index === buttons.length - 1 ? 'solid' : 'soft'}
            {...button}
            icon={hasIcons ? button.icon : undefined}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
});
