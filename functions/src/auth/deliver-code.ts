import { DomainError, SIGN_IN_CODE_LIFETIME_MINUTES } from '@chukta/core';
import { warn } from 'firebase-functions/logger';

import { sendAccountSms } from '../channels/account-sms';
import type { SmsProfile } from '../channels/channel-config';
import { DeliveryError } from '../channels/delivery-error';
import type { Config } from '../runtime/config';
import type { Dependencies } from '../runtime/dependencies';
import { buildCodeEmail } from './code-email';

const DEFAULT_SMS_WORDING = `Your Chukta code is {{1}}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it.`;

export function requireSmsProfile({ sms }: Config): SmsProfile {
  if (!sms) throw new DomainError('mobile-sign-in-unavailable', 'the SMS channel is not configured');
  return sms;
}

/** Sends `code` by e-mail, or by SMS when `identifier` is a mobile number. */
export async function deliverCode({ config, mailer }: Dependencies, identifier: string, code: string): Promise<void> {
  try {
    if (identifier.includes('@')) await mailer.sendEmail(await buildCodeEmail(identifier, code));
    else await sendCodeSms(config, identifier, code);
  } catch (error) {
    if (!(error instanceof DeliveryError)) throw error;
    warn('A one-time code was not delivered.', { reason: error.reason });
    throw new DomainError('code-not-delivered', `delivery failed with reason ${error.reason}`);
  }
}

async function sendCodeSms(config: Config, to: string, code: string): Promise<void> {
  const profile = requireSmsProfile(config);
  const template = profile.codeTemplate ?? { wording: DEFAULT_SMS_WORDING };
  await sendAccountSms(config, profile, { to, template, variable: code });
}
