import {
  formatCalendarDate,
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
import { WORDING } from './wording';

const MAX_LISTED_INVOICE_COUNT = 200;

interface PageContent {
  statement: Statement;
  bank: BankAccount | null;
  refusal: Refusal | null;
  isQuerySent: boolean;
}

export function renderStatementPage({ statement, bank, refusal, isQuerySent }: PageContent): Markup {
  const { company, customer, today } = statement;
  const headline = getHeadline(statement);

  return html`<header>
      <h1>${company.name}</h1>
      <p class="textSecondary">${WORDING.statementFor(customer.name)}</p>
    </header>
    <main>
      ${refusal && html`<p class="notice danger" role="alert">${WORDING.page.refused(refusal.message)}</p>`}
      ${isQuerySent && html`<p class="notice" role="status">${WORDING.query.received}</p>`}
      ${renderOpenPromise(statement)}
      <section class="hero">
        <p>${headline.label} · ${formatCalendarDate(today)}</p>
        <strong>${headline.text}</strong>
        ${describeDues(statement).map((sentence) => html`<p>${sentence}</p>`)}
      </section>
      ${renderInvoices(statement)} ${bank && renderBankDetails(bank)} ${renderPromiseForm(statement, refusal)}
      ${renderQueryForm(refusal)}
    </main>
    <footer>
      <small>${WORDING.page.footer(company.name)}</small>
    </footer>`;
}

function renderOpenPromise({ customer, today }: Statement): Markup | null {
  if (!customer.promise || getPromiseStatus(customer, today) !== 'Open') return null;
  // It names no amount, because a payment or a dispute since then may have lowered what is owed.
  return html`<p class="notice info" role="status">
    ${WORDING.promise.received(formatCalendarDate(customer.promise.date))}
  </p>`;
}

function renderInvoices(statement: Statement): Markup {
  const { invoices, note } = listOldestInvoices(statement, MAX_LISTED_INVOICE_COUNT);

  return html`<section class="amounts">
    <h2>${WORDING.invoices.heading}</h2>
    <ul class="card rows">
      ${invoices.map((invoice) => renderInvoice(invoice, statement.today))}
      ${note && html`<li class="textSecondary">${note}</li>`}
    </ul>
    <dl class="card rows">${listTotalLines(statement).map(renderPair)}</dl>
    <small>${WORDING.recentPayments}</small>
  </section>`;
}

function renderInvoice(invoice: Invoice, today: CalendarDate): Markup {
  const { number, dueDate, amount, balance, currency } = invoice;
  const status = describeInvoiceStatus(invoice, today);

  return html`<li>
    <div class="pair"><strong>${number}</strong> <strong>${formatExactMoney(balance, currency)}</strong></div>
    <div class="pair">
      <small
        >${WORDING.invoices.due(formatCalendarDate(dueDate))} ·
        <span class="${status.color}">${status.text}</span></small
      >
      <small>${balance < amount && WORDING.invoices.ofAmount(formatExactMoney(amount, currency))}</small>
    </div>
  </li>`;
}

function renderBankDetails(bank: BankAccount): Markup {
  return html`<section>
    <h2>${WORDING.bank.heading}</h2>
    <dl class="card rows copyable">${listBankLines(bank).map(renderPair)}</dl>
  </section>`;
}

function renderPair({ label, text }: LabeledText): Markup {
  return html`<div class="pair">
    <dt>${label}</dt>
    <dd>${text}</dd>
  </div>`;
}
