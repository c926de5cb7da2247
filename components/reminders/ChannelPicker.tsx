import type { Channel } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { RadioOption } from '@/components/ui/RadioOption';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { CHANNEL_ICONS } from './channel-icons';

interface ChannelPickerProps {
  channels: Channel[];
  value: Channel;
  onChange: (channel: Channel) => void;
}

/** Shows nothing when there is no choice to make. */
export function ChannelPicker({ channels, value, onChange }: ChannelPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (channels.length < 2) return null;

  return (
    <Row gap="sm" canWrap role="radiogroup" aria-label={t('reminders.channel')}>
      {channels.map((channel) => {
        const option = { value: channel, label: t(`reminders.channels.${channel}`) };
        const isSelected = channel === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <RadioOption key={channel} option={option} isSelected={isSelected} onSelect={onChange} style={styles.option}>
            <Column gap="xs" align="center" style={[styles.tile, isSelected && styles.selectedTile]}>
              <Icon name={CHANNEL_ICONS[channel]} color={color} />
              <Text variant="caption" weight="semibold" color={color}>
                {option.label}
              </Text>
            </Column>
          </RadioOption>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  option: { flexGrow: 1 },
  tile: {
    minWidth: 66,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
