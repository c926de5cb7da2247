import { useTranslation } from 'react-i18next';

import { useCommands, type CommandFields } from '@/db/commands';
import type { OutboxCommandName, OutboxLabel } from '@/db/outbox/outbox-item';
import { useIsOnline } from '@/hooks/use-is-online';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toast';

type SubmitEdit = <Name extends OutboxCommandName>(
  name: Name,
  fields: CommandFields<Name>,
  texts: OutboxLabel & { appliedMessage: string },
) => Promise<void>;

/** Returns a function that submits a command and tells the user whether it was applied or waits. It throws a refusal. */
export function useSubmitEdit(): SubmitEdit {
  const { t } = useTranslation();
  const { submitCommand } = useCommands();
  const pendingMessage = t(useIsOnline() ? 'bookkeeping.stillSending' : 'common.savedOffline');

  return async (name, fields, { appliedMessage, ...label }) => {
    const outcome = await submitCommand(name, fields, label);
    playHaptic('success');
    showToast(outcome === 'applied' ? appliedMessage : pendingMessage);
  };
}
