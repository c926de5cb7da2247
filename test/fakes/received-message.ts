import type { Channel } from '@chukta/core';

export interface ReceivedMessage {
  channel: Channel | 'Push';
  to: string;
  text: string;
  subject?: string;
  html?: string;
  /** Raw header lines by lowercase name. */
  headers?: Record<string, string>;
  /** The parameters of an HTTP provider's request. */
  fields?: Record<string, string>;
}

export interface FakeOptions {
  /** 0 takes a free port. */
  port: number;
  onMessage: (message: ReceivedMessage) => void;
}

export interface RunningServer {
  port: number;
  stopServer: () => Promise<void>;
}

/** The gateway and WhatsApp fakes fail for these mobile numbers. Only the gateway times out. */
export const TEST_NUMBERS = {
  refused: '+919000000400',
  undelivered: '+919000000410',
  throttled: '+919000000429',
  timeout: '+919000000504',
};

const REPORT_DELAY_MS = 2000;

/** Posts a delivery report a moment later, as a provider does. */
export function postReport(url: string, init: RequestInit): void {
  setTimeout(() => void fetch(url, { ...init, method: 'POST' }).catch(console.error), REPORT_DELAY_MS).unref();
}
