import { getSingletonPath } from '@chukta/core';
import { useSegments } from 'expo-router';
import { useEffect, useState } from 'react';

import { useLiveDocument } from '@/db/live-reads';
import type { OutboxCommandName } from '@/db/outbox/outbox-item';
import { useUserScope } from '@/db/user-scope';
import { i18n } from '@/locales/i18n';
import { reportError } from '@/services/crash-reports';
import { requestConfirmation, useConfirmation } from '@/store/confirmation';
import { usePushSettings } from '@/store/push';

import { enablePush } from './push-permission';

/** Each starts something whose outcome arrives later. */
const TRIGGER_COMMANDS: OutboxCommandName[] = ['sendReminder', 'saveFollowupSteps', 'addNote'];
/** Lets a sheet finish closing. */
const OFFER_DELAY_MS = 1000;

async function offerPush(): Promise<void> {
  usePushSettings.setState({ hasOffered: true });
  const isConfirmed = await requestConfirmation({
    title: i18n.t('notifications.offerTitle'),
    message: i18n.t('notifications.offerMessage'),
    confirmLabel: i18n.t('notifications.turnOn'),
    cancelLabel: i18n.t('notifications.notNow'),
  });
  if (isConfirmed) await enablePush();
}

function useHasQueuedTriggerCommand(): boolean {
  const { outbox } = useUserScope();
  const [hasQueuedCommand, setHasQueuedCommand] = useState(false);
  useEffect(
    () =>
      outbox.state.subscribe(({ items }) => {
        if (items.some(({ name }) => TRIGGER_COMMANDS.includes(name))) setHasQueuedCommand(true);
      }),
    [outbox],
  );
  return hasQueuedCommand;
}

/**
 * Renders nothing. It offers notifications once there is something to notify of: the books sync, or the user has queued
 * one of `TRIGGER_COMMANDS`. It waits for a tab screen, so that it interrupts no form.
 */
export function PushOffer({ companyId }: { companyId: string }): null {
  const isSynced = useLiveDocument(getSingletonPath(companyId, 'connector')).data?.status === 'Online';
  const hasQueuedCommand = useHasQueuedTriggerCommand();
  const isOnTab = useSegments()[0] === '(tabs)';
  const isDialogOpen = useConfirmation(({ confirmation }) => confirmation !== null);
  const shouldOffer = (isSynced || hasQueuedCommand) && isOnTab && !isDialogOpen;

  useEffect(() => {
    if (!shouldOffer) return;
    const timer = setTimeout(() => void offerPush().catch(reportError), OFFER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldOffer]);

  return null;
}
