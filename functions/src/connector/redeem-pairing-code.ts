import { DomainError, getSingletonPath, pairingRequestSchema, parseRequest, type PairingResponse } from '@chukta/core';

import { lockCompany, readCompanyState } from '../companies/company-state';
import type { RequestContext } from '../runtime/callable';
import type { Transaction } from '../runtime/database';
import { createToken, hashToken, signText } from '../runtime/hashing';
import { requireHourlyCapacity } from '../runtime/rate-counter';
import type { JsonRequest } from '../runtime/transport';
import { getCredentialsPath, getDeviceTokenPath, getPairingCodePath } from './credentials';

export async function redeemPairingCode({ body }: JsonRequest, context: RequestContext): Promise<PairingResponse> {
  const { pairingCode, deviceName } = parseRequest(pairingRequestSchema, body);
  const pairingCodeHash = signText(pairingCode, context.config.signingKey);
  const failureLimit = context.rateLimits.pairingFailuresPerIpAddressPerHour;
  const now = context.getNow();

  const response = await context.database.runTransaction(async (transaction) => {
    const failureCounter = await requireHourlyCapacity(transaction, `pairing/${context.ipAddress}`, failureLimit, now);
    const record = await transaction.getDocument(getPairingCodePath(pairingCodeHash));
    if (!record) {
      failureCounter.incrementCount();
      return null;
    }
    if (record.isUsed) throw new DomainError('pairing-code-used', 'pairingCode has already been used');
    if (record.codeExpiresAt <= now.toISOString()) {
      throw new DomainError('pairing-code-expired', `pairingCode expired at ${record.codeExpiresAt}`);
    }
    return pairDevice(transaction, { companyId: record.companyId, pairingCodeHash, deviceName }, now);
  });
  if (!response) throw new DomainError('pairing-code-incorrect', 'pairingCode is not a current pairing code');
  return response;
}

async function pairDevice(
  transaction: Transaction,
  { companyId, pairingCodeHash, deviceName }: { companyId: string; pairingCodeHash: string; deviceName: string },
  now: Date,
): Promise<PairingResponse> {
  await lockCompany(transaction, companyId);
  const { company } = await readCompanyState(transaction, companyId, now);
  const credentials = await transaction.getDocument(getCredentialsPath(companyId));
  const deviceToken = createToken();
  const deviceTokenHash = hashToken(deviceToken);

  if (credentials?.deviceTokenHash) transaction.deleteDocument(getDeviceTokenPath(credentials.deviceTokenHash));
  transaction.setDocument(getDeviceTokenPath(deviceTokenHash), { companyId });
  transaction.setDocument(getCredentialsPath(companyId), { pairingCodeHash, deviceTokenHash });
  transaction.updateDocument(getPairingCodePath(pairingCodeHash), { isUsed: true });
  transaction.updateDocument(getSingletonPath(companyId, 'connector'), {
    deviceName,
    pairedAt: now.toISOString(),
    codeExpiresAt: null,
  });
  return { companyId, companyName: company.name, deviceToken };
}
