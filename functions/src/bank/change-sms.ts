import type { BankDetail } from '@chukta/core';

import { sendAccountSms } from '../channels/account-sms';
import { DeliveryError } from '../channels/delivery-error';
import type { Config } from '../runtime/config';

const DEFAULT_WORDING =
  'Your bank details in Chukta were changed to the account ending {{1}}. If you did not do this, open Chukta now and correct them.';

/** Throws a `DeliveryError` unless the gateway accepted the message. */
export async function sendBankChangeSms(config: Config, to: string, detail: BankDetail): Promise<void> {
  if (!config.sms) throw new DeliveryError('channel-fault', 'the SMS channel is not configured');
  const template = config.sms.bankChangeTemplate ?? { wording: DEFAULT_WORDING };
  await sendAccountSms(config, config.sms, { to, template, variable: detail.lastFourDigits });
}
