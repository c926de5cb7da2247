import { DomainError, getCompanyPath, type DocumentPath, type Instant } from '@chukta/core';

import type { Reader } from '../runtime/database';
import type { Expiring } from '../runtime/expiry';
import { hashToken } from '../runtime/hashing';

export interface PairingCodeRecord extends Expiring {
  companyId: string;
  codeExpiresAt: Instant;
  isUsed: boolean;
}

/** Points at the company's present code and token, so that a new one can end the previous one. */
interface ConnectorCredentials {
  pairingCodeHash: string;
  deviceTokenHash: string | null;
}

export function getPairingCodePath(codeHash: string): DocumentPath<PairingCodeRecord> {
  return `pairingCodes/${codeHash}`;
}

export function getDeviceTokenPath(tokenHash: string): DocumentPath<{ companyId: string }> {
  return `deviceTokens/${tokenHash}`;
}

export function getCredentialsPath(companyId: string): DocumentPath<ConnectorCredentials> {
  return `${getCompanyPath(companyId)}/secrets/connector`;
}

/** Returns the ID of the company that `deviceToken` is paired with. */
export async function authenticateDevice(reader: Reader, deviceToken: string | null): Promise<string> {
  const record = deviceToken && (await reader.getDocument(getDeviceTokenPath(hashToken(deviceToken))));
  if (!record) throw new DomainError('unauthenticated', 'the bearer token is missing or is not a current device token');
  return record.companyId;
}
