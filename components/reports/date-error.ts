import { calendarDateSchema } from '@chukta/core';

import { describeFieldError } from '@/locales/describe-error';

/** Returns why `text` is not a date, in the user's words. */
export function describeDateError(text: string): string | undefined {
  return describeFieldError(calendarDateSchema.safeParse(text).error?.issues[0]);
}
