import {
  addDays,
  formatExactMoney,
  getPromiseOffer,
  MAX_CUSTOMER_PROMISE_DAYS,
  MAX_NOTE_LENGTH,
  type Statement,
} from '@chukta/core';
import { html } from 'hono/html';

import type { Markup } from '../mail/email-layout';
import type { Refusal } from './customer-reply';
import { WORDINGS, type Wording } from './wording';

export function renderPromiseForm(statement: Statement, refusal: Refusal | null): Markup | null {
  const wording = WORDINGS[statement.language];
  const offer = getPromiseOffer(statement);
  if (!offer) return null;
  const lastDate = addDays(statement.today, MAX_CUSTOMER_PROMISE_DAYS);
  const refused = refusal?.kind === 'Promise' ? refusal : null;

  return html`<section class="reply">
    <h2>${wording.promise.heading}</h2>
    <form method="post" class="card">
      <label for="date">${wording.promise.label(formatExactMoney(offer.amount, offer.currency))}</label>
      <input
        id="date"
        name="value"
        type="date"
        required
        min="${statement.today}"
        max="${lastDate}"
        value="${refused?.value}"
        aria-describedby="date-hint"
        aria-invalid="${String(refused !== null)}"
      />
      ${renderHint('date-hint', wording.promise.hint(wording.formatDate(lastDate)), refused)}
      <button name="kind" value="Promise">${wording.promise.submit}</button>
    </form>
  </section>`;
}

export function renderQueryForm(refusal: Refusal | null, wording: Wording): Markup {
  const refused = refusal?.kind === 'Query' ? refusal : null;

  return html`<section class="reply">
    <h2>${wording.query.heading}</h2>
    <form method="post" class="card">
      <label for="query">${wording.query.label}</label>
      <textarea
        id="query"
        name="value"
        rows="3"
        required
        maxlength="${MAX_NOTE_LENGTH}"
        aria-describedby="query-hint"
        aria-invalid="${String(refused !== null)}"
      >
${refused?.value}</textarea>
      ${renderHint('query-hint', wording.query.hint, refused)}
      <button name="kind" value="Query" class="soft">${wording.query.submit}</button>
    </form>
  </section>`;
}

function renderHint(id: string, hint: string, refusal: Refusal | null): Markup {
  return refusal
    ? html`<small id="${id}" class="danger">${refusal.message}</small>`
    : html`<small id="${id}">${hint}</small>`;
}
