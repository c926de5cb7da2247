import { randomUUID } from 'node:crypto';

import type { CallableName, CallableRequest, CallableResponse } from '@chukta/core';

import { createDevConfig, createEmulatorDependencies } from '@/dev/functions/dependencies';
import { callables } from '@/functions/src/callables';
import type { RequestContext } from '@/functions/src/runtime/callable';
import type { Config } from '@/functions/src/runtime/config';
import type { Dependencies } from '@/functions/src/runtime/dependencies';

import { startGatewayFake } from '../fakes/gateway';
import type { ReceivedMessage } from '../fakes/received-message';
import { startSmtpFake } from '../fakes/smtp';
import { startWhatsappFake } from '../fakes/whatsapp';

/** Runs the real handlers in this process, with a clock that the test sets. No trigger fires by itself. */
export class TestServer {
  /** A Friday, 11:30 in India. */
  now = new Date('2027-01-08T06:00:00.000Z');
  readonly dependencies: Dependencies;

  constructor(
    dependencies: Dependencies,
    /** What the fakes received, oldest first. */
    readonly messages: ReceivedMessage[],
  ) {
    this.dependencies = { ...dependencies, getNow: () => this.now };
  }

  advanceClock(seconds: number) {
    this.now = new Date(this.now.getTime() + seconds * 1000);
  }

  createContext(userId: string | null = null): RequestContext {
    return { ...this.dependencies, userId, ipAddress: '127.0.0.1' };
  }

  callFunction<Name extends CallableName>(
    name: Name,
    data: CallableRequest<Name>,
    userId: string | null = null,
  ): Promise<CallableResponse<Name>> {
    return callables[name](data, this.createContext(userId));
  }
}

/** Starts a server for the present test, with its own emulator project and its own fakes. */
export async function startTestServer(config: Partial<Config> = {}): Promise<TestServer> {
  // The benchmarks import this file too, and vitest refuses to load outside its runner.
  const { onTestFinished } = await import('vitest');
  const messages: ReceivedMessage[] = [];
  const options = { port: 0, onMessage: (message: ReceivedMessage) => messages.push(message) };
  const fakes = await Promise.all([startSmtpFake(options), startGatewayFake(options), startWhatsappFake(options)]);
  for (const { stopServer } of fakes) onTestFinished(stopServer);

  const [smtp, gateway, whatsapp] = fakes;
  const devConfig = createDevConfig({ smtp: smtp.port, gateway: gateway.port, whatsapp: whatsapp.port });
  return new TestServer(
    createEmulatorDependencies(`demo-${randomUUID().slice(0, 13)}`, { ...devConfig, ...config }, options.onMessage),
    messages,
  );
}
