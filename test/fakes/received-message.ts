import type { Channel } from '@chukta/core';

export interface ReceivedMessage {
  channel: Channel;
  to: string;
  text: string;
  subject?: string;
  html?: string;
  /** Raw header lines by lowercase name. */
  headers?: Record<string, string>;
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
