import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { startHttpServer } from '@/test/fakes/http-server';

import { LOOPBACK_HOST, PORTS } from './addresses';
import { runProcess } from './processes';

/** Builds the dev entry as a release build would be built, and serves it on the app's port. */
export async function serveWebBuild(): Promise<void> {
  await runProcess('expo', ['export', 'dev', '--platform', 'web'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_DEV_HOST: LOOPBACK_HOST },
  });
  const app = new Hono().use(serveStatic({ root: 'dev/dist' })).use(serveStatic({ path: 'dev/dist/index.html' }));
  await startHttpServer(app, PORTS.app);
}
