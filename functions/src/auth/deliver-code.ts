import { DomainError, SIGN_IN_CODE_LIFETIME_MINUTES } from '@chukta/core';
import { warn } from 'firebase-functions/logger';

import { sendAccountSms } from '../channels/account-sms';
import type { SmsProfile } from '../channels/channel-config';
import { DeliveryError } from '../channels/delivery-error';
import type { RequestContext } from '../runtime/callable';
import type { Config } from '../runtime/config';
import { buildCodeEmail } from './code-email';
import { issueCode, type CodePurpose } from './one-time-code';

const CODE_NAMES: Record<CodePurpose, string> = {
  'sign-in': 'Your Chukta code',
  'verify-email': 'Your code to add this address to a Chukta account',
  'delete-account': 'Your code to permanently delete your Chukta account',
};

export function requireSmsProfile({ sms }: Config): SmsProfile {
  if (!sms) throw new DomainError('mobile-sign-in-unavailable', 'the SMS channel is not configured');
  return sms;
}

/** Issues a code and sends it by e-mail, or by SMS when `identifier` is a mobile number. */
export async function deliverCode(context: RequestContext, identifier: string, purpose: CodePurpose): Promise<void> {
  const { config, mailer } = context;
  const code = await issueCode(context, identifier, purpose);
  try {
    if (identifier.includes('@')) await mailer.sendEmail(await buildCodeEmail(identifier, code, CODE_NAMES[purpose]));
    else await sendCodeSms(config, identifier, code, CODE_NAMES[purpose]);
  } catch (error) {
    if (!(error instanceof DeliveryError)) throw error;
    warn('A one-time code was not delivered.', { reason: error.reason });
    throw new DomainError('code-not-delivered', `delivery failed with reason ${error.reason}`);
  }
}

async function sendCodeSms(config: Config, to: string, code: string, codeName: string): Promise<void> {
  const profile = requireSmsProfile(config);
  const wording = `${codeName} is {{1}}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it.`;
  const template = profile.codeTemplate ?? { wording };
  await sendAccountSms(config, profile, { to, template, variable: code });
}
