import { hostname } from 'node:os';
import path from 'node:path';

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
  getNow: () => Date;
  writeOutput: (text: string) => void;
  writeError: (text: string) => void;
}

/** Builds the dependencies from the process and its environment. */
export function createDependencies(workingDirectory: string, defaultServerUrl?: string): ConnectorDependencies {
  const { CHUKTA_SERVER_URL, CHUKTA_CONFIG_DIRECTORY } = process.env;
  const configDirectory = CHUKTA_CONFIG_DIRECTORY || envPaths('chukta-connector', { suffix: '' }).config;
  return {
    defaultServerUrl: CHUKTA_SERVER_URL || defaultServerUrl,
    configDirectory: path.resolve(workingDirectory, configDirectory),
    workingDirectory,
    deviceName: hostname(),
    retryDelayMs: 1000,
    requestTimeoutMs: 300_000,
    getNow: () => new Date(),
    writeOutput: (text) => console.log(text),
    writeError: (text) => console.error(text),
  };
}
