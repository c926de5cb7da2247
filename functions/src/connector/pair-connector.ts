import { randomInt } from 'node:crypto';

import { getSingletonPath, PAIRING_CODE_LENGTH } from '@chukta/core';
import { addMinutes } from 'date-fns/addMinutes';

import { lockCompany } from '../companies/company-state';
import { defineCompanyCallable } from '../runtime/callable';
import { getExpiry } from '../runtime/expiry';
import { signText } from '../runtime/hashing';
import { getCredentialsPath, getPairingCodePath } from './credentials';

const CODE_LIFETIME_MINUTES = 15;
/** Leaves out 0, O, 1, I and L, which people confuse. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const pairConnector = defineCompanyCallable('pairConnector', 'administer', async ({ companyId }, context) => {
  const now = context.getNow();
  const pairingCode = createPairingCode();
  const pairingCodeHash = signText(pairingCode, context.config.signingKey);
  const codeExpiresAt = addMinutes(now, CODE_LIFETIME_MINUTES).toISOString();

  await context.database.runTransaction(async (transaction) => {
    await lockCompany(transaction, companyId);
    const credentials = await transaction.getDocument(getCredentialsPath(companyId));

    if (credentials) transaction.deleteDocument(getPairingCodePath(credentials.pairingCodeHash));
    transaction.setDocument(getPairingCodePath(pairingCodeHash), {
      companyId,
      codeExpiresAt,
      isUsed: false,
      ...getExpiry(now, 1),
    });
    transaction.setDocument(getCredentialsPath(companyId), {
      pairingCodeHash,
      deviceTokenHash: credentials?.deviceTokenHash ?? null,
    });
    transaction.updateDocument(getSingletonPath(companyId, 'connector'), { codeExpiresAt });
  });
  return { pairingCode, codeExpiresAt };
});

function createPairingCode(): string {
  return Array.from({ length: PAIRING_CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}
