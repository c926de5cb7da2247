import {
  formatExactMoney,
  getPromiseStatus,
  type BankAccount,
  type CalendarDate,
  type Invoice,
  type Statement,
} from '@chukta/core';
import { html } from 'hono/html';

import type { Markup } from '../mail/email-layout';
import type { Refusal } from './customer-reply';
import { renderPromiseForm, renderQueryForm } from './page-forms';
import {
  describeDues,
  describeInvoiceStatus,
  getHeadline,
  listBankLines,
  listOldestInvoices,
  listTotalLines,
  type LabeledText,
} from './statement-text';
import { WORDINGS, type Wording } from './wording';

const MAX_LISTED_INVOICE_COUNT = 200;
/** The others are collapsed, so that the bank details and the forms stay within reach. */
const VISIBLE_INVOICE_COUNT = 10;

interface PageContent {
  statement: Statement;
  bank: BankAccount | null;
  refusal: Refusal | null;
  isQuerySent: boolean;
}

export function renderStatementPage({ statement, bank, refusal, isQuerySent }: PageContent): Markup {
  const wording = WORDINGS[statement.language];
  const { company, customer, today } = statement;
  const headline = getHeadline(statement);

  return html`<header>
      <h1>${company.name}</h1>
      <p class="textSecondary">${wording.statementFor(customer.name)}</p>
    </header>
    <main>
      ${refusal && html`<p class="notice danger" role="alert">${wording.page.refused(refusal.message)}</p>`}
      ${isQuerySent && html`<p class="notice" role="status">${wording.query.received}</p>`}
      ${renderOpenPromise(statement, wording)}
      <section class="hero">
        <p>${headline.label} · ${wording.formatDate(today)}</p>
        <strong>${headline.text}</strong>
        ${describeDues(statement).map((sentence) => html`<p>${sentence}</p>`)}
      </section>
      ${renderInvoices(statement)} ${bank && renderBankDetails(bank, wording)} ${renderPromiseForm(statement, refusal)}
      ${renderQueryForm(refusal, wording)}
    </main>
    <footer>
      <small>${wording.page.footer(company.name)}</small>
    </footer>`;
}

function renderOpenPromise({ customer, today }: Statement, wording: Wording): Markup | null {
  if (!customer.promise || getPromiseStatus(customer, today) !== 'Open') return null;
  // It names no amount, because a payment or a dispute since then may have lowered what is owed.
  return html`<p class="notice info" role="status">
    ${wording.promise.received(wording.formatDate(customer.promise.date))}
  </p>`;
}

function renderInvoices(statement: Statement): Markup {
  const wording = WORDINGS[statement.language];
  const { invoices, note } = listOldestInvoices(statement, MAX_LISTED_INVOICE_COUNT);
  const items = invoices.map((invoice) => renderInvoice(invoice, statement.today, wording));
  const collapsedItems = items.slice(VISIBLE_INVOICE_COUNT);

  return html`<section class="amounts">
    <h2>${wording.invoices.heading}</h2>
    <ul class="card rows">
      ${items.slice(0, VISIBLE_INVOICE_COUNT)}
      ${collapsedItems.length > 0 && renderCollapsedItems(collapsedItems, wording)}
      ${note && html`<li class="textSecondary">${note}</li>`}
    </ul>
    <dl class="card rows">${listTotalLines(statement).map(renderPair)}</dl>
    <small>${wording.recentPayments}</small>
  </section>`;
}

function renderCollapsedItems(items: Markup[], wording: Wording): Markup {
  return html`<li class="collapsed">
    <details>
      <summary>${wording.invoices.more(items.length)}</summary>
      <ul class="rows">
        ${items}
      </ul>
    </details>
  </li>`;
}

function renderInvoice(invoice: Invoice, today: CalendarDate, wording: Wording): Markup {
  const { number, dueDate, amount, balance, currency } = invoice;
  const status = describeInvoiceStatus(invoice, today, wording);

  return html`<li>
    <div class="pair"><strong>${number}</strong> <strong>${formatExactMoney(balance, currency)}</strong></div>
    <div class="pair">
      <small
        >${wording.invoices.due(wording.formatDate(dueDate))} ·
        <span class="${status.color}">${status.text}</span></small
      >
      <small>${balance < amount && wording.invoices.ofAmount(formatExactMoney(amount, currency))}</small>
    </div>
  </li>`;
}

function renderBankDetails(bank: BankAccount, wording: Wording): Markup {
  return html`<section>
    <h2>${wording.bank.heading}</h2>
    <dl class="card rows copyable">${listBankLines(bank, wording).map(renderPair)}</dl>
  </section>`;
}

function renderPair({ label, text }: LabeledText): Markup {
  return html`<div class="pair">
    <dt>${label}</dt>
    <dd>${text}</dd>
  </div>`;
}
