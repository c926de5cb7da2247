import {
  getCollectionPath,
  getCompanyPath,
  getDocumentPath,
  getNextRunAt,
  getSingletonPath,
  translateTemplate,
  type Language,
} from '@chukta/core';

import { finishRedating, startRedating } from '../accounts/redating';
import { readCompanyState } from '../companies/company-state';
import { defineCompanyCallable } from '../runtime/callable';
import { runCommand } from '../runtime/command';
import type { Transaction } from '../runtime/database';

export const saveFollowupSettings = defineCompanyCallable(
  'saveFollowupSettings',
  'administer',
  async (request, context) => {
    const { companyId } = request;
    await runCommand(context, request, async (transaction) => {
      const now = context.getNow();
      const state = await readCompanyState(transaction, companyId, now);
      const settings = { ...state.settings, ...request.settings };
      if (settings.messageLanguage !== state.settings.messageLanguage) {
        await translateTemplates(transaction, companyId, settings.messageLanguage);
      }
      transaction.setDocument(getSingletonPath(companyId, 'settings'), settings);
      if (settings.defaultCreditDays !== state.settings.defaultCreditDays) startRedating(transaction, request);
      // A run that is already due stays due.
      if (state.company.nextRunAt > now.toISOString()) {
        transaction.updateDocument(getCompanyPath(companyId), { nextRunAt: getNextRunAt(now, settings) });
      }
      return {};
    });

    await finishRedating(context, companyId);
    return {};
  },
);

async function translateTemplates(transaction: Transaction, companyId: string, language: Language): Promise<void> {
  const templates = await transaction.listDocuments({ path: getCollectionPath(companyId, 'templates') });
  for (const template of templates) {
    transaction.updateDocument(
      getDocumentPath(companyId, 'templates', template.id),
      translateTemplate(template, language),
    );
  }
}
