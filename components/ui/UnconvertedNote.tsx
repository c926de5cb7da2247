import { formatMoneyList, type Sums } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import type { ColorName } from './tone';

/** Lists, beside a base-currency total, the amounts that have no exchange rate and so are not part of it. */
export function UnconvertedNote({
  amountsByCurrency,
  color = 'warning',
}: {
  amountsByCurrency: Sums;
  color?: ColorName;
}): ReactNode {
  const { t } = useTranslation();
  const amounts = formatMoneyList(amountsByCurrency);
  if (!amounts) return null;
  return (
    <Row gap="xs">
      <Icon name="globe" size={13} color={color} />
      <Text variant="secondary" color={color}>
        {t('common.plusUnconverted', { amounts })}
      </Text>
    </Row>
  );
}
