import type { Customer } from '@chukta/core';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useCommands, type CommandFields } from '@/db/commands';
import { useIsOnline } from '@/hooks/use-is-online';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toast';

export type NoteFields = Pick<CommandFields<'addNote'>, 'kind' | 'text' | 'promise'>;

export function useAddNote(customer: Customer): (fields: NoteFields) => Promise<void> {
  const { t } = useTranslation();
  const { enqueueCommand } = useCommands();
  const isOnline = useIsOnline();

  return async (fields) => {
    await enqueueCommand(
      'addNote',
      { ...fields, customerId: customer.id, noteId: randomUUID(), createdAt: new Date().toISOString() },
      { title: t(`chasing.noteTitles.${fields.kind}`), subtitle: customer.name },
    );
    playHaptic('success');
    showToast(t(isOnline ? 'chasing.noteSaved' : 'common.savedOffline'));
  };
}
