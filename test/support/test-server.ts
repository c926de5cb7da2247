import { randomUUID } from 'node:crypto';

import type { CallableName, CallableRequest, CallableResponse } from '@chukta/core';
import { onTestFinished } from 'vitest';

import { createEmulatorDependencies, DEV_CONFIG } from '@/dev/functions/dependencies';
import { callables } from '@/functions/src/callables';
import type { RequestContext } from '@/functions/src/runtime/callable';
import type { Config } from '@/functions/src/runtime/config';
import type { Dependencies } from '@/functions/src/runtime/dependencies';

import type { ReceivedMessage } from '../fakes/received-message';
import { startSmtpFake } from '../fakes/smtp';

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

/** Starts a server for the present test, with its own emulator project and its own SMTP fake. */
export async function startTestServer(config: Partial<Config> = {}): Promise<TestServer> {
  const messages: ReceivedMessage[] = [];
  const smtpFake = await startSmtpFake({ port: 0, onMessage: (message) => messages.push(message) });
  onTestFinished(smtpFake.stopServer);

  const smtpUrl = `smtp://127.0.0.1:${smtpFake.port}`;
  return new TestServer(
    createEmulatorDependencies(`demo-${randomUUID().slice(0, 13)}`, { ...DEV_CONFIG, smtpUrl, ...config }),
    messages,
  );
}
