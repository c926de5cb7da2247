import { DomainError } from '@chukta/core';
import { useRef, useState } from 'react';

import { describeError } from '@/locales/describe-error';
import { reportError } from '@/services/crash-reports';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toast';

export interface Action<Arguments extends unknown[] = []> {
  start: (...args: Arguments) => void;
  isRunning: boolean;
  /** Why the latest run failed, in the user's words. */
  errorMessage: string | null;
}

/**
 * Wraps what a tap sets off. A tap during a run is ignored. A failure shows as a toast, unless `errorDisplay` is
 * `inline` and the caller shows `errorMessage` itself.
 */
export function useAction<Arguments extends unknown[] = []>(
  run: (...args: Arguments) => Promise<unknown>,
  errorDisplay: 'toast' | 'inline' = 'toast',
): Action<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleError(error: unknown): void {
    if (!(error instanceof DomainError)) reportError(error);
    playHaptic('failure');
    setErrorMessage(describeError(error));
    if (errorDisplay === 'toast') showToast(describeError(error));
  }

  function start(...args: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    run(...args)
      .catch(handleError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { start, isRunning, errorMessage };
}
