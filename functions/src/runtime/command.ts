import { getCompanyPath, type DocumentPath, type Summary } from '@chukta/core';

import { runAccountTransaction } from '../accounts/write-log';
import type { Transaction } from './database';
import type { Dependencies } from './dependencies';
import { getExpiry, type Expiring } from './expiry';
import { createHashedId } from './hashing';

/** Longer than a phone or a connector plausibly stays offline between a lost response and its retry. */
export const RECEIPT_RETENTION_DAYS = 180;

interface RequestReceipt<Response> extends Expiring {
  response: Response;
}

export interface Command {
  companyId: string;
  requestId: string;
}

export function getReceiptPath<Response>({ companyId, requestId }: Command): DocumentPath<RequestReceipt<Response>> {
  return `${getCompanyPath(companyId)}/requestReceipts/${createHashedId(requestId)}`;
}

export function writeReceipt(transaction: Transaction, command: Command, response: object, now: Date): void {
  transaction.setDocument(getReceiptPath(command), { response, ...getExpiry(now, RECEIPT_RETENTION_DAYS) });
}

/** Runs `applyCommand` under the company's lock, once for each `requestId`. A repeat gets the first response. */
export function runCommand<Response extends object>(
  { database, getNow }: Dependencies,
  command: Command,
  applyCommand: (transaction: Transaction, summary: Summary) => Response | Promise<Response>,
): Promise<Response> {
  return runAccountTransaction(database, command.companyId, async (transaction, summary) => {
    const receipt = await transaction.getDocument(getReceiptPath<Response>(command));
    if (receipt) return receipt.response;

    const response = await applyCommand(transaction, summary);
    writeReceipt(transaction, command, response, getNow());
    return response;
  });
}
