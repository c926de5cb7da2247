import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { Hono, type MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { z } from 'zod';

import { ConnectorError } from '../connector-error';
import type { ConnectorDependencies } from '../dependencies';
import { SyncService } from '../sync/sync-service';
import { createCompanyRoutes } from './company-routes';
import { renderIntro, renderLink } from './elements';
import { getCompanyPagePath, LOGO_SVG, renderPage } from './layout';
import { renderPairPage } from './pairing-pages';
import { SCRIPT } from './script';
import { STYLESHEET } from './styles';

const pairingFormSchema = z.object({ code: z.string(), server: z.string().optional() });

export interface WindowServer {
  url: string;
  stopServer: () => Promise<void>;
}

/** Serves the window on 127.0.0.1 and starts every paired company's sync. A `port` of 0 takes a free one. */
export async function startWindowServer(port: number, dependencies: ConnectorDependencies): Promise<WindowServer> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const service = new SyncService(dependencies);
  const handleRequest = getRequestListener(createApp(service, url).fetch, { overrideGlobalObjects: false });
  server.on('request', (request, response) => void handleRequest(request, response));

  async function stopServer(): Promise<void> {
    server.close().closeAllConnections();
    await service.stopCompanies();
  }

  try {
    await service.startCompanies();
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { url, stopServer };
}

/** Any website can make the browser send requests to 127.0.0.1, directly or by a host name that resolves to it. */
function requireOrigin(origin: string): MiddlewareHandler {
  return async (context, next) => {
    const { req: request } = context;
    // A browser omits Origin when it navigates, but never when it posts.
    const requestOrigin = request.header('origin') ?? (request.method === 'GET' ? origin : null);
    if (`http://${request.header('host')}` === origin && requestOrigin === origin) return next();
    return context.text(`Open Chukta Connector at ${origin}.`, 403);
  };
}

function createApp(service: SyncService, origin: string): Hono {
  const app = new Hono();
  const contentSecurityPolicy = { defaultSrc: ["'self'"], formAction: ["'self'"], frameAncestors: ["'none'"] };
  // Under the default policy, no-referrer, the window's own forms would post with `Origin: null`.
  app.use(requireOrigin(origin), secureHeaders({ contentSecurityPolicy, referrerPolicy: 'same-origin' }));

  app.get('/window.css', (context) => context.body(STYLESHEET, 200, { 'Content-Type': 'text/css' }));
  app.get('/window.js', (context) => context.body(SCRIPT, 200, { 'Content-Type': 'text/javascript' }));
  app.get('/logo.svg', (context) =>
    context.body(LOGO_SVG, 200, { 'Content-Type': 'image/svg+xml', 'Cache-Control': 'max-age=86400' }),
  );
  for (const [name, bytes] of Object.entries(service.dependencies.fonts)) {
    const headers = { 'Content-Type': 'font/ttf', 'Cache-Control': 'max-age=86400' };
    app.get(`/fonts/${name}`, (context) => context.body(bytes, 200, headers));
  }

  app.get('/', (context) => {
    const [company] = service.companies.values();
    return context.redirect(company ? getCompanyPagePath(company.pairing) : '/pair');
  });
  app.get('/pair', (context) => context.html(renderPairPage(service)));
  app.post('/pair', async (context) => {
    const form = pairingFormSchema.parse(await context.req.parseBody());
    try {
      return context.redirect(getCompanyPagePath(await service.pairCompany(form.code, form.server)));
    } catch (error) {
      if (!(error instanceof ConnectorError)) throw error;
      return context.html(renderPairPage(service, { ...form, errorMessage: error.message }), 400);
    }
  });
  app.route('/companies/:companyId', createCompanyRoutes(service));

  app.notFound((context) => context.redirect('/'));
  app.onError((error, context) => {
    const isExpected = error instanceof ConnectorError;
    if (!isExpected) service.dependencies.writeError(error.stack ?? error.message);
    const subtitle = isExpected ? error.message : 'Go back and try again.';
    const content = renderIntro({ icon: 'alert', tone: 'danger', title: 'That didn’t work', subtitle });
    return context.html(
      renderPage({ content, footer: renderLink({ label: 'Back', path: '/' }) }),
      isExpected ? 400 : 500,
    );
  });
  return app;
}
