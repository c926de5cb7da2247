import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Row } from './Stack';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={useStyles().field}>
      <Icon name="search" size={18} color="textSecondary" />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={100}
      />
      {value !== '' && <IconButton icon="x" label={t('common.clear')} onPress={() => onChangeText('')} isPlain />}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  field: { paddingLeft: SPACING.md, borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted },
}));
