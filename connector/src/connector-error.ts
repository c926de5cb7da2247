import type { ConnectorProblem } from '@chukta/core';

/** An expected failure. `message` is one line for the user, with the cause and the remedy. */
export class ConnectorError extends Error {
  override readonly name = 'ConnectorError';

  constructor(
    message: string,
    /** True when the same request may succeed a moment later. */
    readonly isTemporary = false,
  ) {
    super(message);
  }
}

/** The books cannot be read. The app shows `problem` too. */
export class SourceError extends ConnectorError {
  constructor(
    readonly problem: ConnectorProblem,
    message: string,
  ) {
    super(message);
  }
}

/** The server no longer accepts the device token. */
export class UnpairedError extends ConnectorError {}

/** Returns the code of a system error, such as `ENOENT`. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}
