import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { FakeOptions, RunningServer } from './received-message';

/** An address that starts with `bounce` is refused permanently, and one that starts with `busy` temporarily. */
function getRefusal(address: string): Error | null {
  if (address.startsWith('bounce')) return Object.assign(new Error('5.1.1 No such mailbox'), { responseCode: 550 });
  if (address.startsWith('busy')) return Object.assign(new Error('4.2.0 Try again later'), { responseCode: 451 });
  return null;
}

export async function startSmtpFake({ port, onMessage }: FakeOptions): Promise<RunningServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, callback) => callback(getRefusal(address)),
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        onMessage({
          channel: 'Email',
          to: session.envelope.rcptTo.map(({ address }) => address).join(', '),
          text: mail.text ?? '',
          subject: mail.subject,
          html: mail.html || undefined,
          headers: Object.fromEntries(mail.headerLines.map(({ key, line }) => [key, line])),
        });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    stopServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
