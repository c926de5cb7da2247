import open from 'open';

import { getErrorCode } from '../connector-error';
import type { ConnectorDependencies } from '../dependencies';
import { startWindowServer } from '../window/window-server';

export interface StartOptions {
  port: number;
  open: boolean;
}

/** Resolves once the window is served. The process then runs until it is ended, which is safe at any moment. */
export async function startConnector(options: StartOptions, dependencies: ConnectorDependencies): Promise<void> {
  let url = `http://127.0.0.1:${options.port}`;
  try {
    ({ url } = await startWindowServer(options.port, dependencies));
    dependencies.writeOutput(`Chukta Connector is running at ${url}. Leave this program open to keep syncing.`);
  } catch (error) {
    // The port is the lock that keeps a second connector from using the same state.
    if (getErrorCode(error) !== 'EADDRINUSE') throw error;
    dependencies.writeOutput(`${url} is already in use. If that is not Chukta Connector, pass another --port.`);
  }
  if (options.open) await open(url).catch(() => dependencies.writeError(`Open ${url} in your browser.`));
}
