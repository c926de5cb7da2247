import { memberRoleSchema, type MemberRole } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RadioOption } from '@/components/ui/RadioOption';

const ROLE_ICONS = { Collector: 'send', Viewer: 'eye' } as const;

export function RolePicker({ value, onChange }: { value: string; onChange: (role: MemberRole) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('team.role')}>
      <RowCard>
        {memberRoleSchema.options.map((role) => {
          const option = { value: role, label: t(`companies.roles.${role}`) };
          const isSelected = role === value;
          return (
            <RadioOption key={role} option={option} isSelected={isSelected} onSelect={onChange}>
              <ListRow
                icon={ROLE_ICONS[role]}
                tone={isSelected ? 'primary' : 'neutral'}
                title={option.label}
                subtitle={t(`team.roleHints.${role}`)}
                trailing={
                  isSelected ? <Icon name="check-circle" color="primary" /> : <Icon name="circle" color="inputBorder" />
                }
              />
            </RadioOption>
          );
        })}
      </RowCard>
    </View>
  );
}
