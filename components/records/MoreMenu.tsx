import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Tone } from '@/components/ui/tone';

interface MenuAction {
  title: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

/** A header button that opens a sheet of actions on the record `title`. */
export function MoreMenu({ title, actions }: { title: string; actions: MenuAction[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: MenuAction): void {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <>
      <IconButton icon="more-horizontal" label={t('bookkeeping.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowCard>
            {actions.map((action) => (
              <ListRow key={action.title} {...action} hasChevron={false} onPress={() => runAction(action)} />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
