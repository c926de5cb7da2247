import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Row gap="sm" role="alert" aria-live="polite">
      <Icon name="alert-circle" size={15} color="danger" />
      <Text variant="secondary" color="danger">
        {message}
      </Text>
    </Row>
  );
}
