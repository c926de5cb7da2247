import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';

export type FooterButton = ComponentProps<typeof Button>;

/** A footer's buttons, on one line while their labels fit. The last one is the main action. */
export function FooterButtons({ buttons }: { buttons: FooterButton[] }): ReactNode {
  return (
    <Row canWrap gap="sm">
      {buttons.map((button, index) => (
        <View key={button.label} style={styles.cell}>
          <Button variant={index === buttons.length - 1 ? 'solid' : 'soft'} {...button} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
});
