import type { Config } from '../runtime/config';
import type { SmsProfile } from './channel-config';
import { sendGatewayMessage } from './gateway';
import { createSignedUrl } from './signed-links';

interface AccountSms {
  to: string;
  /** `wording` holds `{{1}}`. A built-in wording has no `id`. */
  template: { id?: string; wording: string };
  variable: string;
}

/** Sends an SMS to a user about their own account. Throws a `DeliveryError` unless it was accepted. */
export async function sendAccountSms(
  config: Config,
  profile: SmsProfile,
  { to, template, variable }: AccountSms,
): Promise<void> {
  const message = {
    to,
    text: template.wording.replace('{{1}}', variable),
    templateId: template.id,
    entityId: profile.entityId,
    variables: [variable],
    // A profile can require a callback address. This message has no reminder, so its report changes nothing.
    callbackUrl: createSignedUrl(config, 'reportDelivery', { companyId: 'none', id: 'none' }),
  };
  await sendGatewayMessage(profile, message, config.providerTimeoutSeconds);
}
