import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';

/** A header button that opens a sheet of actions on the record `title`. */
export function MoreMenu({ title, actions }: { title: string; actions: SheetAction[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="more-horizontal" label={t('bookkeeping.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
