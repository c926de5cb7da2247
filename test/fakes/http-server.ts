import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

import type { RunningServer } from './received-message';

export async function startHttpServer(app: Hono, port: number): Promise<RunningServer> {
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false })).listen(
    port,
    '127.0.0.1',
  );
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stopServer() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
