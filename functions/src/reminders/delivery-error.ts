import type { ReminderError } from '@chukta/core';

type DeliveryFailure = Extract<ReminderError, 'refused-temporarily' | 'refused-permanently' | 'outcome-unknown'>;

/** A provider did not accept a message. `message` is the provider's own answer. */
export class DeliveryError extends Error {
  override readonly name = 'DeliveryError';

  constructor(
    readonly reason: DeliveryFailure,
    message: string,
  ) {
    super(message);
  }
}
