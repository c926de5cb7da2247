import { startHttpServer } from '@/test/fakes/http-server';
import type { ReceivedMessage, RunningServer } from '@/test/fakes/received-message';
import { startSmtpFake } from '@/test/fakes/smtp';

import { PORTS } from './addresses';
import { createInbox } from './inbox';

/** Starts the stand-ins for the providers, and the inbox that shows what they receive. */
export function startFakes(): Promise<RunningServer[]> {
  const messages: ReceivedMessage[] = [];
  const onMessage = (message: ReceivedMessage): number => messages.unshift(message);

  return Promise.all([
    startSmtpFake({ port: PORTS.smtp, onMessage }),
    startHttpServer(createInbox(messages), PORTS.inbox),
  ]);
}
