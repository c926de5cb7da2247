import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { DeliveryError } from '../channels/delivery-error';
import type { Config } from '../runtime/config';

const AUTHENTICATION_REQUIRED_CODE = 530;
/** The earlier commands name only the operator's host, credentials and sender address. */
const MESSAGE_COMMANDS = ['RCPT TO', 'DATA'];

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

type MailerConfig = Pick<Config, 'smtpUrl' | 'mailFrom' | 'providerTimeoutSeconds'>;

const smtpErrorSchema = z.object({
  code: z.string().optional(),
  command: z.string().default(''),
  syscall: z.string().optional(),
  responseCode: z.number().optional(),
});

export function createMailer({ smtpUrl, mailFrom, providerTimeoutSeconds }: MailerConfig): Mailer {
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

function toDeliveryError({ code, command, syscall, responseCode }: z.infer<typeof smtpErrorSchema>): DeliveryError {
  // A server's reply can quote the message, with the account number, so only the codes are kept.
  const message = `SMTP ${responseCode ?? code}`;
  if (responseCode) {
    if (responseCode < 500) return new DeliveryError('refused-temporarily', message);
    const isMessageFault = MESSAGE_COMMANDS.includes(command) && responseCode !== AUTHENTICATION_REQUIRED_CODE;
    return new DeliveryError(isMessageFault ? 'refused-permanently' : 'channel-fault', message);
  }
  // Without a connection nothing was submitted. After one, the server may have taken the message.
  return new DeliveryError(
    syscall === 'connect' || code === 'EDNS' ? 'refused-temporarily' : 'outcome-unknown',
    message,
  );
}
