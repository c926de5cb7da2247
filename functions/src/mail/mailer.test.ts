import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { createMailer } from './mailer';

const EMAIL = { senderName: 'Chukta', to: 'accounts@example.com', subject: 'Subject', text: 'Text', html: 'Text' };

/** Returns a mailer whose loopback server answers `refusedCommand` with `responseCode`. */
async function createRefusedMailer(refusedCommand: string, responseCode: number) {
  const getRefusal = (command: string) =>
    command === refusedCommand ? Object.assign(new Error('Refused'), { responseCode }) : null;
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth: (_credentials, _session, callback) => callback(getRefusal('AUTH'), { user: 'operator' }),
    onMailFrom: (_address, _session, callback) => callback(getRefusal('MAIL FROM')),
    onRcptTo: (_address, _session, callback) => callback(getRefusal('RCPT TO')),
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  const smtpUrl = `smtp://operator:password@127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return createMailer({ smtpUrl, mailFrom: 'reminders@chukta.example', providerTimeoutSeconds: 20 });
}

it.each([
  ['AUTH', 535, 'channel-fault'],
  ['AUTH', 534, 'channel-fault'],
  ['AUTH', 454, 'refused-temporarily'],
  ['MAIL FROM', 553, 'channel-fault'],
  ['RCPT TO', 530, 'channel-fault'],
  ['RCPT TO', 550, 'refused-permanently'],
])('takes the reply to %s with code %i as %s', async (command, responseCode, reason) => {
  const mailer = await createRefusedMailer(command, responseCode);

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ reason });
});
