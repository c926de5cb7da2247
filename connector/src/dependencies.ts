import { hostname } from 'node:os';
import path from 'node:path';

import { getDateInTimeZone, type CalendarDate } from '@chukta/core';
import envPaths from 'env-paths';

export interface ConnectorDependencies {
  /** The server that `pair` uses without `--server`. */
  defaultServerUrl: string | undefined;
  configDirectory: string;
  /** The base of relative paths. */
  workingDirectory: string;
  deviceName: string;
  /** The delay before a batch's first retry. Each further retry doubles it. */
  retryDelayMs: number;
  requestTimeoutMs: number;
  tallyTimeoutMs: number;
  /** The port at which the window first looks for Tally. */
  defaultTallyPort: number;
  pollIntervalMs: number;
  /** The window's typeface, as TrueType files. */
  fonts: Record<'regular' | 'semibold', Uint8Array<ArrayBuffer>>;
  getNow: () => Date;
  writeOutput: (text: string) => void;
  writeError: (text: string) => void;
}

/** Builds the dependencies from the process and its environment. */
export function createDependencies({
  workingDirectory,
  defaultServerUrl,
  fonts,
}: Pick<ConnectorDependencies, 'workingDirectory' | 'defaultServerUrl' | 'fonts'>): ConnectorDependencies {
  const { CHUKTA_SERVER_URL, CHUKTA_CONFIG_DIRECTORY, CHUKTA_TALLY_PORT } = process.env;
  const configDirectory = CHUKTA_CONFIG_DIRECTORY || envPaths('chukta-connector', { suffix: '' }).config;
  return {
    defaultServerUrl: CHUKTA_SERVER_URL || defaultServerUrl,
    configDirectory: path.resolve(workingDirectory, configDirectory),
    workingDirectory,
    deviceName: hostname(),
    retryDelayMs: 1000,
    requestTimeoutMs: 300_000,
    tallyTimeoutMs: 120_000,
    defaultTallyPort: Number(CHUKTA_TALLY_PORT || 9000),
    pollIntervalMs: 2000,
    fonts,
    getNow: () => new Date(),
    writeOutput: (text) => console.log(text),
    writeError: (text) => console.error(text),
  };
}

/** The computer that holds the books is taken to be in the company's time zone. */
export function getLocalDate(now: Date): CalendarDate {
  return getDateInTimeZone(now, Intl.DateTimeFormat().resolvedOptions().timeZone);
}
