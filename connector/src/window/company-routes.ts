import path from 'node:path';

import { pickBy, trim } from 'es-toolkit';
import { Hono, type Context } from 'hono';
import { z } from 'zod';

import { ConnectorError } from '../connector-error';
import { listDirectoryFiles } from '../read-books';
import { directorySourceSchema, type Pairing } from '../state/pairings';
import type { PairedCompany, SyncService } from '../sync/sync-service';
import { createTallySource } from '../tally/find-company';
import { renderCompanyPage } from './company-page';
import { getCompanyPagePath } from './layout';
import { renderUnpairPage } from './pairing-pages';
import { getCompanyKey, renderSourcePage } from './source-page';

const portSchema = z.coerce.number().int().min(1).max(65535);
const tallyFormSchema = z.object({ port: portSchema, companyKey: z.string() });
// "Copy as path" in Windows Explorer adds quotes.
const directoryFormSchema = directorySourceSchema.extend({
  path: z.string().overwrite((text) => trim(text, [' ', '"'])),
});

interface CompanyEnvironment {
  Variables: { company: PairedCompany; pagePath: string };
}

/** The routes below `/companies/:companyId`. */
export function createCompanyRoutes(service: SyncService): Hono<CompanyEnvironment> {
  const routes = new Hono<CompanyEnvironment>();

  async function updatePairing(context: Context<CompanyEnvironment>, fields: Partial<Pairing>): Promise<Response> {
    await service.updatePairing({ ...context.var.company.pairing, ...fields });
    return context.redirect(context.var.pagePath);
  }

  routes.use(async (context, next) => {
    const company = service.companies.get(context.req.param('companyId') ?? '');
    if (!company) return context.redirect('/');
    context.set('company', company);
    context.set('pagePath', getCompanyPagePath(company.pairing));
    return next();
  });

  routes.get('/', (context) => {
    const { company, pagePath } = context.var;
    const { source } = company.pairing;
    return source ? context.html(renderCompanyPage(company, source, service)) : context.redirect(`${pagePath}/source`);
  });

  routes.get('/source', (context) => {
    const port = portSchema.safeParse(context.req.query('port')).data;
    return context.html(renderSourcePage(context.var.company, service, { port }));
  });

  routes.post('/source/tally', async (context) => {
    const { port, companyKey } = tallyFormSchema.parse(await context.req.parseBody());
    const openCompanies = await service.getTallyClient(port).listCompanies();
    const chosen = openCompanies.find((company) => getCompanyKey(company) === companyKey);
    if (!chosen) throw new ConnectorError('That company is no longer open. Open it in Tally and choose again.');
    return updatePairing(context, { source: createTallySource(chosen, openCompanies, port), isPaused: false });
  });

  routes.post('/source/directory', async (context) => {
    const directory = directoryFormSchema.parse({
      ...pickBy(await context.req.parseBody(), Boolean),
      kind: 'Directory',
    });
    try {
      if (!path.isAbsolute(directory.path)) throw new ConnectorError('Paste the full address of the folder.');
      listDirectoryFiles(directory.path);
    } catch (error) {
      if (!(error instanceof ConnectorError)) throw error;
      const form = { directory, errorMessage: error.message };
      return context.html(renderSourcePage(context.var.company, service, form), 400);
    }
    return updatePairing(context, { source: directory, isPaused: false });
  });

  routes.post('/pause', (context) => updatePairing(context, { isPaused: true }));
  routes.post('/resume', (context) => updatePairing(context, { isPaused: false }));
  routes.post('/sync', (context) => {
    context.var.company.loop?.syncNow();
    return context.redirect(context.var.pagePath);
  });

  routes.get('/unpair', (context) => context.html(renderUnpairPage(context.var.company.pairing)));
  routes.post('/unpair', async (context) => {
    await service.unpairCompany(context.var.company.pairing);
    return context.redirect('/');
  });
  return routes;
}
