import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { DeliveryError } from '../channels/delivery-error';
import type { Config } from '../runtime/config';

const AUTHENTICATION_CODES = [530, 535];

export interface Email {
  senderName: string;
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Returns the message's ID once the server has accepted it. Throws a `DeliveryError` otherwise. */
  sendEmail(email: Email): Promise<string>;
}

const smtpErrorSchema = z.object({
  code: z.string().optional(),
  syscall: z.string().optional(),
  responseCode: z.number().optional(),
});

export function createMailer({ smtpUrl, mailFrom, providerTimeoutSeconds }: Config): Mailer {
  const timeoutMs = providerTimeoutSeconds * 1000;
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendEmail({ senderName, ...email }) {
      try {
        const { messageId } = await transport.sendMail({ ...email, from: { name: senderName, address: mailFrom } });
        return messageId;
      } catch (error) {
        throw toDeliveryError(smtpErrorSchema.parse(error));
      }
    },
  };
}

function toDeliveryError({ code, syscall, responseCode }: z.infer<typeof smtpErrorSchema>): DeliveryError {
  // A server's reply can quote the message, with the account number, so only the codes are kept.
  const message = `SMTP ${responseCode ?? code}`;
  if (responseCode && AUTHENTICATION_CODES.includes(responseCode)) return new DeliveryError('channel-fault', message);
  if (responseCode)
    return new DeliveryError(responseCode < 500 ? 'refused-temporarily' : 'refused-permanently', message);
  // Without a connection nothing was submitted. After one, the server may have taken the message.
  return new DeliveryError(
    syscall === 'connect' || code === 'EDNS' ? 'refused-temporarily' : 'outcome-unknown',
    message,
  );
}
