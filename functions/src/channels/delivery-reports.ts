import type { Channel, Reminder } from '@chukta/core';
import { isPlainObject } from 'es-toolkit';

import { recordOutcome } from '../reminders/write-reminder';
import type { Dependencies } from '../runtime/dependencies';
import { signText } from '../runtime/hashing';
import { parseGatewayReport, readField } from './gateway';
import { loadLinkedReminder } from './linked-reminder';
import { matchesSecret, readLinkToken } from './signed-links';
import { FORBIDDEN_RESPONSE, type WebhookRequest, type WebhookResponse } from './webhook';
import { parseWhatsappReports } from './whatsapp';

/** Takes an SMS or voice report, authenticated by the attempt's `token` or by the profile's `secret`. */
export async function reportDelivery(
  { query, body }: WebhookRequest,
  dependencies: Dependencies,
): Promise<WebhookResponse> {
  const { sms, voice } = dependencies.config;
  const linkedReminder = await loadLinkedReminder(dependencies, 'reportDelivery', query.token);
  // A sign-in code has no reminder, nor has a deleted company. The acknowledgement stops the gateway's retries.
  if (!linkedReminder && readLinkToken(dependencies.config, 'reportDelivery', query.token)) {
    return { status: 200, body: sms?.callback?.responseBody ?? '' };
  }

  const gateways = [
    { channel: 'SMS', profile: sms },
    { channel: 'Call', profile: voice },
  ] as const;
  const gateway = gateways.find(({ channel, profile }) =>
    linkedReminder
      ? channel === linkedReminder.channel
      : profile?.callback?.secret && matchesSecret(query.secret, profile.callback.secret),
  );
  if (!gateway?.profile?.callback) return FORBIDDEN_RESPONSE;

  const { idField = 'id', responseBody } = gateway.profile.callback;
  for (const entry of [body].flat()) {
    const fields = { ...query, ...(isPlainObject(entry) && entry) };
    const outcome = parseGatewayReport(gateway.profile, fields);
    const reminder =
      linkedReminder ?? (await findByProviderId(dependencies, gateway.channel, readField(fields, idField)));
    if (outcome && reminder) await recordOutcome(dependencies, reminder, outcome);
  }
  return { status: 200, body: responseBody };
}

export async function reportWhatsapp(request: WebhookRequest, dependencies: Dependencies): Promise<WebhookResponse> {
  const { whatsapp } = dependencies.config;
  if (!whatsapp) return FORBIDDEN_RESPONSE;

  if (request.method === 'GET') {
    const isVerified = matchesSecret(request.query['hub.verify_token'], whatsapp.verifyToken);
    return isVerified ? { status: 200, body: String(request.query['hub.challenge']) } : FORBIDDEN_RESPONSE;
  }

  const expectedSignature = `sha256=${signText(request.rawBody?.toString() ?? '', whatsapp.appSecret)}`;
  if (!matchesSecret(request.headers['x-hub-signature-256'], expectedSignature)) return FORBIDDEN_RESPONSE;

  for (const { providerId, reportToken, outcome } of parseWhatsappReports(request.body)) {
    const reminder =
      (await loadLinkedReminder(dependencies, 'reportDelivery', reportToken)) ??
      (await findByProviderId(dependencies, 'WhatsApp', providerId));
    if (reminder) await recordOutcome(dependencies, reminder, outcome);
  }
  return { status: 200, body: '' };
}

async function findByProviderId(
  { database }: Dependencies,
  channel: Channel,
  providerId: string,
): Promise<Reminder | undefined> {
  const matches = await database.listGroupDocuments<Reminder>({
    path: 'reminders',
    filters: [['providerId', '==', providerId]],
  });
  return matches.find(({ document }) => document.channel === channel)?.document;
}
