import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { startHttpServer } from '@/test/fakes/http-server';

import { LOOPBACK_HOST, PORTS } from './addresses';
import { runExport, TREE_SHAKING_ENVIRONMENT } from './exports';

/** Builds the dev entry as a release build would be built, and serves it on the app's port. */
export async function serveWebBuild(): Promise<void> {
  await runExport(['dev', '--platform', 'web'], { ...TREE_SHAKING_ENVIRONMENT, EXPO_PUBLIC_DEV_HOST: LOOPBACK_HOST });
  const app = new Hono().use(serveStatic({ root: 'dev/dist' })).use(serveStatic({ path: 'dev/dist/index.html' }));
  await startHttpServer(app, PORTS.app);
}
