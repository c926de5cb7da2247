import { Hono } from 'hono';

import { startHttpServer } from './http-server';
import type { FakeBooks } from './tally-books';
import { renderReply } from './tally-replies';

/** Tally's XML port. */
export class TallyFake {
  readonly app = new Hono();
  /** Runs before each reply. It can delay it, change the books, or return other bytes to send. */
  onRequest: (request: string) => unknown = () => undefined;

  constructor(readonly companies: FakeBooks[]) {
    this.app.get('/status', async (context) => {
      await this.onRequest('/status');
      return context.text('<RESPONSE>TallyPrime Server is Running</RESPONSE>');
    });
    this.app.post('/', async (context) => {
      if (!context.req.header('content-type')?.includes('charset=utf-16')) {
        return context.text('<RESPONSE>Unknown Request, cannot be processed</RESPONSE>');
      }
      const request = Buffer.from(await context.req.arrayBuffer()).toString('utf16le');
      const override = await this.onRequest(request);
      const reply = Buffer.isBuffer(override) ? override : Buffer.from(renderReply(request, this.companies), 'utf16le');
      return context.body(new Uint8Array(reply), 200, { 'Content-Type': 'text/xml; charset=utf-16' });
    });
  }

  startServer(port = 0) {
    return startHttpServer(this.app, port);
  }
}
