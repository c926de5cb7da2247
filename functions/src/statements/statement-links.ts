import { randomBytes } from 'node:crypto';

import {
  getCompanyPath,
  getDocumentPath,
  getMembershipPath,
  getSingletonPath,
  idSchema,
  STATEMENT_LINK_LIFETIME_DAYS,
  type CollectionPath,
  type Customer,
  type DocumentPath,
  type Instant,
} from '@chukta/core';
import { addHours } from 'date-fns/addHours';
import { z } from 'zod';

import type { Reader, Transaction } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { getExpiry, type Expiring } from '../runtime/expiry';
import { hashToken } from '../runtime/hashing';

const SECRET_BYTE_COUNT = 16;

/** A token is `<companyId>.<secret>`. The secret is hexadecimal, because messengers cut or format `-` and `_`. */
const tokenSchema = z
  .string()
  .transform((token) => token.split('.'))
  .pipe(z.tuple([idSchema, z.hex().length(SECRET_BYTE_COUNT * 2)]));

interface StatementLink extends Expiring {
  /** The hash of the token's secret, which is stored nowhere. */
  id: string;
  customerId: string;
  /** The member who sent the link. Null for an automatic reminder. */
  sentBy: string | null;
  createdAt: Instant;
  expiresAt: Instant;
}

export interface LinkKey {
  companyId: string;
  linkId: string;
}

function getLinksPath(companyId: string): CollectionPath<StatementLink> {
  return `${getCompanyPath(companyId)}/statementLinks`;
}

function getLinkPath({ companyId, linkId }: LinkKey): DocumentPath<StatementLink> {
  return `${getLinksPath(companyId)}/${linkId}`;
}

/** Stores a new link and returns its URL. Call it under the company's lock. */
export function issueStatementLink(
  transaction: Transaction,
  { config, getNow }: Dependencies,
  { companyId, customerId, sentBy }: { companyId: string; customerId: string; sentBy: string | null },
): string {
  const now = getNow();
  const secret = randomBytes(SECRET_BYTE_COUNT).toString('hex');
  const linkId = hashToken(secret);
  transaction.setDocument(getLinkPath({ companyId, linkId }), {
    id: linkId,
    customerId,
    sentBy,
    createdAt: now.toISOString(),
    expiresAt: addHours(now, STATEMENT_LINK_LIFETIME_DAYS * 24).toISOString(),
    ...getExpiry(now, STATEMENT_LINK_LIFETIME_DAYS),
  });
  return `${config.functionsUrl}/statement?token=${companyId}.${secret}`;
}

export function parseStatementToken(token: unknown): LinkKey | null {
  const parts = tokenSchema.safeParse(token).data;
  return parts ? { companyId: parts[0], linkId: hashToken(parts[1]) } : null;
}

/** Returns the customer whom the link shows, or null when the link is unknown or has ended. */
export async function findLinkedCustomer(reader: Reader, key: LinkKey, now: Date): Promise<Customer | null> {
  const { companyId } = key;
  const link = await reader.getDocument(getLinkPath(key));
  if (!link || link.expiresAt <= now.toISOString()) return null;

  const [summary, customer, isSenderRemoved] = await Promise.all([
    reader.getDocument(getSingletonPath(companyId, 'summary')),
    reader.getDocument(getDocumentPath(companyId, 'customers', link.customerId)),
    wasSenderRemoved(reader, companyId, link),
  ]);
  // A company without a summary is being deleted.
  return summary && !isSenderRemoved ? customer : null;
}

/** A member who is invited again gets a newer membership, which does not revive their earlier links. */
async function wasSenderRemoved(reader: Reader, companyId: string, link: StatementLink): Promise<boolean> {
  if (link.sentBy === null) return false;
  const membership = await reader.getDocument(getMembershipPath(companyId, link.sentBy));
  return membership?.status !== 'Active' || membership.createdAt > link.createdAt;
}

export async function deleteCustomerLinks(
  transaction: Transaction,
  { companyId, customerId }: { companyId: string; customerId: string },
): Promise<void> {
  const links = await transaction.listDocuments({
    path: getLinksPath(companyId),
    filters: [['customerId', '==', customerId]],
  });
  for (const { id } of links) transaction.deleteDocument(getLinkPath({ companyId, linkId: id }));
}
