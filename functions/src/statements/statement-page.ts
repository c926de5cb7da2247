import { readStatement, type Statement } from '@chukta/core';

import { runAccountTransaction } from '../accounts/write-log';
import { loadBankAccount } from '../bank/account-number';
import type { WebhookRequest, WebhookResponse } from '../channels/webhook';
import { readCompanyState } from '../companies/company-state';
import { readMessageLanguage } from '../reminders/message-language';
import type { Transaction } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { recordReply, replySchema, type Refusal, type Reply } from './customer-reply';
import { renderStatementPage } from './page-content';
import { createMessageResponse, createPageResponse, createRedirectResponse } from './page-layout';
import { findLinkedCustomer, parseStatementToken, type LinkKey } from './statement-links';
import { WORDINGS, type Wording } from './wording';

/** Serves a customer's statement and takes their reply. Only a POST writes, because mail scanners follow links. */
export async function handleStatementRequest(
  request: WebhookRequest,
  dependencies: Dependencies,
): Promise<WebhookResponse> {
  const { config, database, getNow } = dependencies;
  const key = parseStatementToken(request.query.token);
  const wording = WORDINGS[key ? await readMessageLanguage(database, key.companyId) : 'en'];
  const statement = key && (await database.runTransaction((transaction) => loadStatement(transaction, key, getNow())));
  if (!statement) {
    return createMessageResponse(404, wording.page.endedTitle, wording.page.endedMessage, wording);
  }
  if (statement.customer.isReconciling) {
    return createMessageResponse(503, wording.page.updatingTitle, wording.page.updatingMessage, wording);
  }

  let refusal: Refusal | null = null;
  if (request.method === 'POST') {
    const reply = replySchema.safeParse(request.body).data;
    if (!reply) return createMessageResponse(400, wording.page.invalidTitle, wording.page.invalidMessage, wording);
    refusal = await submitReply(dependencies, key, reply, wording);
    // After the redirect, a reload does not post again.
    if (!refusal) return createRedirectResponse(`?token=${String(request.query.token)}&sent=${reply.kind}`);
  }

  const bank = await loadBankAccount(database, key.companyId, config.encryptionKeys);
  const isQuerySent = !refusal && request.query.sent === 'Query';
  return createPageResponse(
    refusal ? 422 : 200,
    renderStatementPage({ statement, bank, refusal, isQuerySent }),
    wording,
  );
}

/** It takes a transaction so that the customer's totals and the invoices are of one moment. */
async function loadStatement(transaction: Transaction, key: LinkKey, now: Date): Promise<Statement | null> {
  const customer = await findLinkedCustomer(transaction, key, now);
  if (!customer) return null;
  const { company, settings, today } = await readCompanyState(transaction, key.companyId, now);
  return readStatement(transaction, { company, customer, today }, settings.messageLanguage);
}

/** Reads the link and the dues again under the company's lock, which a revocation or a payment also takes. */
function submitReply(
  { database, getNow }: Dependencies,
  key: LinkKey,
  reply: Reply,
  wording: Wording,
): Promise<Refusal | null> {
  return runAccountTransaction(database, key.companyId, async (transaction) => {
    const now = getNow();
    const statement = await loadStatement(transaction, key, now);
    return statement
      ? recordReply(transaction, statement, reply, now)
      : { ...reply, message: wording.page.endedMessage };
  });
}
