import type { CallableRequest, CommandName, ErrorParameters, ErrorReason } from '@chukta/core';
import { z } from 'zod';

/** Raise it, and migrate stored items, when a command's request changes incompatibly. */
export const OUTBOX_FORMAT_VERSION = 1;

interface DocumentUpdate {
  requestId: string;
  companyId: string;
  path: string;
  fields: object;
}

/** The request of each thing that the outbox can send: every command, and an owner's write of their own document. */
export type OutboxRequests = { [Name in CommandName]: CallableRequest<Name> } & { updateDocument: DocumentUpdate };
export type OutboxCommandName = keyof OutboxRequests;

/** How the Pending changes screen names an item, in the user's words. */
export interface OutboxLabel {
  title: string;
  subtitle?: string;
}

export interface OutboxItem<Name extends OutboxCommandName = OutboxCommandName> {
  formatVersion: typeof OUTBOX_FORMAT_VERSION;
  /** Equals `request.requestId`. */
  id: string;
  /** Items are sent in ascending order of it. */
  sequence: number;
  name: Name;
  request: OutboxRequests[Name];
  label: OutboxLabel;
  createdAt: string;
  /** Null while the item waits to be sent. A failed item waits for the user. */
  failure: { reason: ErrorReason; parameters: ErrorParameters } | null;
}

const versionSchema = z.object({ formatVersion: z.literal(OUTBOX_FORMAT_VERSION) });

/** Decryption has authenticated `value`, so its version alone tells its shape. */
export function isOutboxItem(value: unknown): value is OutboxItem {
  return versionSchema.safeParse(value).success;
}
