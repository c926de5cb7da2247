import { startGatewayFake } from '@/test/fakes/gateway';
import { startHttpServer } from '@/test/fakes/http-server';
import type { ReceivedMessage, RunningServer } from '@/test/fakes/received-message';
import { startSmtpFake } from '@/test/fakes/smtp';
import { startWhatsappFake } from '@/test/fakes/whatsapp';

import { getFunctionsUrl, LOOPBACK_HOST, PORTS } from './addresses';
import { createInbox } from './inbox';

/** Starts the stand-ins for the providers, and the inbox that shows what they receive. */
export function startFakes(): Promise<RunningServer[]> {
  const messages: ReceivedMessage[] = [];
  const onMessage = (message: ReceivedMessage): number => messages.unshift(message);
  const functionsUrl = getFunctionsUrl(process.env.DEV_HOST ?? LOOPBACK_HOST);

  return Promise.all([
    startSmtpFake({ port: PORTS.smtp, onMessage }),
    startGatewayFake({ port: PORTS.gateway, onMessage }, true),
    startWhatsappFake({ port: PORTS.whatsapp, onMessage }, `${functionsUrl}/reportWhatsapp`),
    startHttpServer(createInbox(messages), PORTS.inbox),
  ]);
}
