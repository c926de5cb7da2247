import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Row } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionHeadingProps {
  title: string;
  link?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, link }: SectionHeadingProps): ReactNode {
  return (
    <Row gap="md" justify="space-between">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {link && (
        <View style={styles.link}>
          <TextLink {...link} hasChevron />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The link's touch target is taller than the heading and must not make the row so.
  link: { marginVertical: -SPACING.md },
});
