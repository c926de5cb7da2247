import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { DeliveryError } from '../reminders/delivery-error';
import type { Config } from '../runtime/config';

const TIMEOUT_MS = 15_000;

export interface Email {
  senderName: string;
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Returns the message's ID once the server has accepted it. Throws a `DeliveryError` otherwise. */
  sendEmail(email: Email): Promise<string>;
}

const smtpErrorSchema = z.object({
  message: z.string(),
  code: z.string().optional(),
  syscall: z.string().optional(),
  responseCode: z.number().optional(),
});

export function createMailer({ smtpUrl, mailFrom }: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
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

function toDeliveryError({ message, code, syscall, responseCode }: z.infer<typeof smtpErrorSchema>): DeliveryError {
  if (responseCode)
    return new DeliveryError(responseCode < 500 ? 'refused-temporarily' : 'refused-permanently', message);
  // Without a connection nothing was submitted. After one, the server may have taken the message.
  return new DeliveryError(
    syscall === 'connect' || code === 'EDNS' ? 'refused-temporarily' : 'outcome-unknown',
    message,
  );
}
