import { getSingletonPath, getUserPath, type BankDetail, type Company } from '@chukta/core';
import { warn } from 'firebase-functions/logger';

import { DeliveryError } from '../channels/delivery-error';
import { lockCompany, readCompanyState } from '../companies/company-state';
import { addNotification } from '../notifications/add-notification';
import { defineCompanyCallable } from '../runtime/callable';
import type { Dependencies } from '../runtime/dependencies';
import { createRandomId } from '../runtime/hashing';
import { assertNumberAbsent, encryptAccountNumber, getEncryptedNumberPath } from './account-number';
import { buildBankChangeEmail } from './change-email';
import { sendBankChangeSms } from './change-sms';

export const saveBankDetail = defineCompanyCallable('saveBankDetail', 'administer', async (request, context) => {
  const { companyId, accountName, accountNumber, bankCode } = request;
  const detail = { accountName, bankCode, lastFourDigits: accountNumber.slice(-4), note: request.note || null };
  assertNumberAbsent(accountNumber, Object.values(detail));
  const encrypted = encryptAccountNumber(accountNumber, companyId, context.config.encryptionKeys);

  const { company } = await readCompanyState(context.database, companyId, context.getNow());
  await context.database.runTransaction(async (transaction) => {
    await lockCompany(transaction, companyId);
    transaction.setDocument(getSingletonPath(companyId, 'bankDetail'), detail);
    transaction.setDocument(getEncryptedNumberPath(companyId), encrypted);
    const event = { kind: 'BankDetailChanged', lastFourDigits: detail.lastFourDigits } as const;
    addNotification(transaction, { companyId, key: createRandomId(), event }, context.getNow());
  });
  await notifyOwner(context, company, detail);
  return {};
});

/** The details are saved by now, so a refused message does not fail the request. */
async function notifyOwner(
  { config, database, mailer }: Dependencies,
  company: Company,
  detail: BankDetail,
): Promise<void> {
  const owner = await database.getDocument(getUserPath(company.ownerId));
  try {
    if (owner?.email) await mailer.sendEmail(await buildBankChangeEmail(owner.email, company.name, detail));
    else if (owner?.phone) await sendBankChangeSms(config, owner.phone, detail);
  } catch (error) {
    if (!(error instanceof DeliveryError)) throw error;
    warn('A notice of changed bank details was not delivered.', { companyId: company.id, reason: error.reason });
  }
}
