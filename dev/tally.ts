import { html } from 'hono/html';
import { z } from 'zod';

import { getLocalDate } from '../connector/src/dependencies';
import { renderRow, type Markup } from '../connector/src/window/elements';
import { STYLESHEET } from '../connector/src/window/styles';
import type { RunningServer } from '../test/fakes/received-message';
import { TallyFake } from '../test/fakes/tally';
import type { FakeBooks } from '../test/fakes/tally-books';
import { createSampleBooks } from '../test/fakes/tally-sample-books';
import { LOOPBACK_HOST } from './addresses';
import { requireFreePort } from './prerequisites';

const TALLY_PORT = 9000;
const CUSTOMER_NAMES = [
  'Anand & Sons',
  'Konkan Paints',
  'Lotus Interiors',
  'Nila Stores',
  'Vega Motors',
  'श्री गणेश ट्रेडर्स',
];

const voucherFormSchema = z.object({
  type: z.enum(['Sales', 'Receipt']),
  partyGuid: z.string(),
  amount: z.coerce.number().int().positive(),
});

/** Starts the Tally fake with sample books. In a browser, its address shows a page that posts a sale or a receipt. */
export async function startSampleTally(port = TALLY_PORT): Promise<RunningServer> {
  await requireFreePort('Tally fake', LOOPBACK_HOST, port);
  const books = createSampleBooks(CUSTOMER_NAMES, 60, getLocalDate(new Date()));
  const tally = new TallyFake([books]);

  tally.app.get('/', (context) => context.html(renderBooksPage(books)));
  tally.app.get('/page.css', (context) => context.body(STYLESHEET, 200, { 'Content-Type': 'text/css' }));
  tally.app.post('/vouchers', async (context) => {
    const form = voucherFormSchema.parse(await context.req.parseBody());
    const billName = form.type === 'Sales' ? `SS-${books.voucherCounter + 1}` : '';
    books.addVoucher({ ...form, billName, date: getLocalDate(new Date()) });
    return context.redirect('/');
  });
  return tally.startServer(port);
}

function renderBooksPage(books: FakeBooks): Markup {
  const customers = [...books.ledgers.values()].filter(({ parent }) => parent === 'Sundry Debtors');
  const balanceRows = customers.map((ledger) => {
    const balance = books.getClosingBalance(ledger, getLocalDate(new Date()));
    return renderRow({ icon: 'database', title: ledger.name, subtitle: `Owes ₹${balance.toLocaleString('en-IN')}` });
  });
  return html`<!doctype html>
    <title>Tally fake</title>
    <link rel="stylesheet" href="/page.css" />
    <main id="page">
      <h1>Tally fake: ${books.name}</h1>
      <small>Create a company in the app, run “npm run connector” and pair it. Then post a voucher here.</small>
      <form class="card stack" method="post" action="/vouchers">
        <label class="field">
          Customer
          <select name="partyGuid">
            ${customers.map(({ guid, name }) => html`<option value="${guid}">${name}</option>`)}
          </select>
        </label>
        <label class="field">Rupees <input name="amount" type="number" min="1" value="5000" required /></label>
        <button class="button solid" name="type" value="Receipt">Post a receipt</button>
        <button class="button primary" name="type" value="Sales">Post a sale</button>
      </form>
      <section class="card">${balanceRows}</section>
    </main>`;
}
