import { DomainError, SIGN_IN_CODE_LIFETIME_MINUTES } from '@chukta/core';
import { warn } from 'firebase-functions/logger';

import type { SmsProfile } from '../channels/channel-config';
import { DeliveryError } from '../channels/delivery-error';
import { sendGatewayMessage } from '../channels/gateway';
import { createSignedUrl } from '../channels/signed-links';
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
  const { codeTemplate, entityId } = profile;
  const text = (codeTemplate?.wording ?? DEFAULT_SMS_WORDING).replace('{{1}}', code);
  // A profile can require a callback address. A code has no reminder, so its report changes nothing.
  const callbackUrl = createSignedUrl(config, 'reportDelivery', { companyId: 'none', id: 'none' });
  const message = { to, text, entityId, callbackUrl, templateId: codeTemplate?.id, variables: [code] };
  await sendGatewayMessage(profile, message, config.providerTimeoutSeconds);
}
