import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import { startHttpServer } from '@/test/fakes/http-server';

import { LOOPBACK_HOST, PORTS } from './addresses';
import { runExport, TREE_SHAKING_ENVIRONMENT } from './exports';

/** The policy of docs/deployment.md, with the emulators in place of Google's hosts. */
const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", ...[PORTS.auth, PORTS.firestore, PORTS.functions].map((port) => `${LOOPBACK_HOST}:${port}`)],
  frameAncestors: ["'none'"],
  baseUri: ["'none'"],
};

/** Builds the dev entry as a release build would be built, and serves it on the app's port. */
export async function serveWebBuild(): Promise<void> {
  await runExport(['dev', '--platform', 'web'], { ...TREE_SHAKING_ENVIRONMENT, EXPO_PUBLIC_DEV_HOST: LOOPBACK_HOST });
  const app = new Hono()
    .use(secureHeaders({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }))
    .use(serveStatic({ root: 'dev/dist' }))
    .use(serveStatic({ path: 'dev/dist/index.html' }));
  await startHttpServer(app, PORTS.app);
}
