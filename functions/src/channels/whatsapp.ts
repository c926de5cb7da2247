import type { DeliveryOutcome } from '@chukta/core';
import { z } from 'zod';

import type { WhatsappConfig } from './channel-config';
import { DeliveryError, type DeliveryFailure } from './delivery-error';
import { callProvider, classifyHttpStatus } from './provider-request';

const THROTTLING_CODES = [4, 80007, 130429, 131016, 131056];
/** Faults of the token, the account or the template, which only the operator can correct. */
const OPERATOR_CODES = [190, 368, 131031, 131042, 131048, 132000, 132001, 132005, 132012, 132015, 132016];

const acceptanceSchema = z.object({ messages: z.tuple([z.object({ id: z.string() })]) });
const refusalSchema = z.object({ error: z.object({ code: z.number() }) });

const statusSchema = z.object({
  id: z.string(),
  status: z.string(),
  biz_opaque_callback_data: z.string().optional(),
  errors: z.array(z.object({ code: z.number() })).default([]),
});
const changeSchema = z.object({ value: z.object({ statuses: z.array(statusSchema).default([]) }) });
const notificationSchema = z.object({ entry: z.array(z.object({ changes: z.array(changeSchema) })) });

interface WhatsappMessage {
  to: string;
  parameters: string[];
  /** Comes back with each status, which can arrive before the message's ID has been stored. */
  reportToken: string;
}

interface WhatsappReport {
  providerId: string;
  reportToken: string | undefined;
  outcome: DeliveryOutcome;
}

/** Returns WhatsApp's ID for the message. Throws a `DeliveryError` unless it was accepted. */
export async function sendWhatsappMessage(
  config: WhatsappConfig,
  { to, parameters, reportToken }: WhatsappMessage,
  timeoutSeconds: number,
): Promise<string> {
  const body = JSON.stringify({
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    to: to.replace('+', ''),
    type: 'template',
    biz_opaque_callback_data: reportToken,
    template: {
      name: config.template.name,
      language: { policy: 'deterministic', code: config.template.language },
      components: [{ type: 'body', parameters: parameters.map((text) => ({ type: 'text', text })) }],
    },
  });
  const url = `${config.graphUrl}/${config.graphVersion}/${config.phoneNumberId}/messages`;
  const headers = { authorization: `Bearer ${config.accessToken}`, 'content-type': 'application/json' };
  const { status, isOk, json } = await callProvider(url, { method: 'POST', headers, body }, timeoutSeconds);

  const acceptance = acceptanceSchema.safeParse(json).data;
  if (acceptance) return acceptance.messages[0].id;
  if (isOk) throw new DeliveryError('outcome-unknown', `HTTP ${status} without a message ID`);
  const code = refusalSchema.safeParse(json).data?.error.code ?? 0;
  throw new DeliveryError(classifyErrorCode(code) ?? classifyHttpStatus(status), `HTTP ${status}, error ${code}`);
}

function classifyErrorCode(code: number): DeliveryFailure | null {
  if (THROTTLING_CODES.includes(code)) return 'refused-temporarily';
  return OPERATOR_CODES.includes(code) ? 'channel-fault' : null;
}

/** Returns the final statuses in a webhook's `body`. Other notifications give none. */
export function parseWhatsappReports(body: unknown): WhatsappReport[] {
  return (notificationSchema.safeParse(body).data?.entry ?? [])
    .flatMap(({ changes }) => changes)
    .flatMap(({ value }) => value.statuses)
    .flatMap((status) => {
      const outcome = toOutcome(status);
      return outcome ? [{ providerId: status.id, reportToken: status.biz_opaque_callback_data, outcome }] : [];
    });
}

function toOutcome({ status, errors }: z.infer<typeof statusSchema>): DeliveryOutcome | null {
  if (status === 'delivered' || status === 'read') return { status: 'Delivered' };
  if (status !== 'failed') return null;
  const code = errors[0]?.code ?? 0;
  return { status: 'Failed', error: classifyErrorCode(code) ?? 'undelivered', errorDetail: `error ${code}` };
}
