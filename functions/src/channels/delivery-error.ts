import type { ReminderError } from '@chukta/core';

export type DeliveryFailure = Extract<
  ReminderError,
  'refused-temporarily' | 'refused-permanently' | 'outcome-unknown' | 'channel-fault'
>;

/** A provider did not accept a message. `message` is stored, so it must hold neither the text nor a credential. */
export class DeliveryError extends Error {
  override readonly name = 'DeliveryError';

  constructor(
    readonly reason: DeliveryFailure,
    message: string,
  ) {
    super(message);
  }
}
