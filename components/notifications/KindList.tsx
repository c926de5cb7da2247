import { listPushedKinds, type NotificationKind } from '@chukta/core';
import { uniq, xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { useOwnMemberships } from '@/db/membership';
import { usePushPermission, usePushSettings } from '@/store/push';

import { KIND_ICONS } from './kind-icons';

function toggleKind(kind: NotificationKind): void {
  usePushSettings.setState(({ mutedKinds }) => ({ mutedKinds: xor(mutedKinds, [kind]) }));
}

/** Lists the kinds that the user gets from any of their companies, each with a switch while push is on. */
export function KindList(): ReactNode {
  const { t } = useTranslation();
  const { permission } = usePushPermission();
  const mutedKinds = usePushSettings((settings) => settings.mutedKinds);
  const kinds = uniq((useOwnMemberships().data ?? []).flatMap(({ role }) => listPushedKinds(role)));

  return (
    <RowCard>
      {kinds.map((kind) => {
        const title = t(`notifications.kinds.${kind}.title`);
        const toggle = <Toggle label={title} value={!mutedKinds.includes(kind)} onChange={() => toggleKind(kind)} />;
        return (
          <ListRow
            key={kind}
            {...KIND_ICONS[kind]}
            title={title}
            subtitle={t(`notifications.kinds.${kind}.hint`)}
            trailing={permission === 'granted' && toggle}
          />
        );
      })}
    </RowCard>
  );
}
