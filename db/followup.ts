import {
  getCollectionPath,
  getCompanyPath,
  getNextRunAt,
  type FollowupPreview,
  type FollowupStep,
  type Instant,
  type Settings,
} from '@chukta/core';
import { sortBy } from 'es-toolkit';

import { useClock } from '@/hooks/use-clock';

import { useOutboxCommands } from './commands';
import { useCompany } from './company-scope';
import { useLiveDocuments } from './live-reads';
import { mapLoadable, type Loadable } from './loadable';
import { useCachedRead } from './reads';
import { useUserScope } from './user-scope';

/** Returns the steps by offset. A schedule that waits in the outbox takes the place of the stored one. */
export function useFollowupSteps(): Loadable<FollowupStep[]> {
  const { companyId } = useCompany();
  const stored = useLiveDocuments({ path: getCollectionPath(companyId, 'followupSteps') });
  const pendingSteps = useOutboxCommands('saveFollowupSteps')
    .findLast(({ failure }) => !failure)
    ?.request.steps.flatMap(({ id, ...step }) => (id ? [{ ...step, id, companyId }] : []));
  return mapLoadable(stored, (steps) => sortBy(pendingSteps ?? steps, ['offsetDays', 'channel']));
}

/** Returns the settings with the changes that wait in the outbox. */
export function useFollowupSettings(): Settings {
  const { settings } = useCompany();
  return useOutboxCommands('saveFollowupSettings')
    .filter(({ failure }) => !failure)
    .reduce((result, { request }) => ({ ...result, ...request.settings }), settings);
}

export function useNextRunAt(): Instant {
  const settings = useFollowupSettings();
  return useClock((now) => getNextRunAt(now, settings), 60_000);
}

/** Returns the next run's plan, as it would be with the step `trialStepId` enabled. */
export function useFollowupPreview(trialStepId?: string): Loadable<FollowupPreview> {
  const { server } = useUserScope();
  const { companyId } = useCompany();
  // The server plans by the stored schedule, so the read waits for an edit that is still in the outbox.
  const isScheduleWaiting = useOutboxCommands('saveFollowupSteps').some(({ failure }) => !failure);
  const steps = useFollowupSteps().data?.filter(({ enabled }) => enabled);
  return useCachedRead(
    [getCompanyPath(companyId), 'computed', { name: 'previewFollowups', steps, trialStepId }],
    isScheduleWaiting ? null : () => server.callFunction('previewFollowups', { companyId, trialStepId }),
  );
}
