import {
  DomainError,
  findTemplateError,
  getCollectionPath,
  getDocumentPath,
  isDefaultTemplate,
  listPlaceholders,
} from '@chukta/core';

import { assertNumberAbsent, loadBankAccount } from '../bank/account-number';
import { defineCompanyCallable } from '../runtime/callable';
import { runCommand } from '../runtime/command';

const MAX_TEMPLATE_COUNT = 50;

export const saveTemplate = defineCompanyCallable('saveTemplate', 'administer', (request, context) =>
  runCommand(context, request, async (transaction) => {
    const { companyId, template } = request;
    const templateError = findTemplateError(template.body, template.channel);
    if (templateError) throw templateError;

    const bank = await loadBankAccount(transaction, companyId, context.config.encryptionKeys);
    if (bank) assertNumberAbsent(bank.accountNumber, [template.name, template.body]);

    const templates = await transaction.listDocuments({ path: getCollectionPath(companyId, 'templates') });
    const stored = templates.find(({ id }) => id === template.id);
    if (stored && stored.channel !== template.channel) {
      throw new DomainError('invalid-request', `template ${stored.id} has channel ${stored.channel}`);
    }
    if (
      templates.some(
        ({ id, name, channel }) => id !== template.id && name === template.name && channel === template.channel,
      )
    ) {
      throw new DomainError('template-name-taken', `channel ${template.channel} has a template named ${template.name}`);
    }
    if (!stored && templates.length >= MAX_TEMPLATE_COUNT) {
      throw new DomainError('too-many-templates', `the limit is ${MAX_TEMPLATE_COUNT} templates`, {
        limit: MAX_TEMPLATE_COUNT,
      });
    }

    const placeholders = listPlaceholders(template.body);
    transaction.setDocument(getDocumentPath(companyId, 'templates', template.id), {
      ...template,
      companyId,
      placeholders,
    });
    return {};
  }),
);

export const deleteTemplate = defineCompanyCallable('deleteTemplate', 'administer', (request, context) =>
  runCommand(context, request, async (transaction) => {
    const { companyId, templateId } = request;
    const path = getDocumentPath(companyId, 'templates', templateId);
    if (!(await transaction.getDocument(path))) {
      throw new DomainError('template-not-found', `template ${templateId} does not exist`);
    }
    const steps = await transaction.listDocuments({ path: getCollectionPath(companyId, 'followupSteps') });
    if (isDefaultTemplate(templateId) || steps.some((step) => step.templateId === templateId)) {
      throw new DomainError('template-in-use', `template ${templateId} is a default or belongs to a step`);
    }
    transaction.deleteDocument(path);
    return {};
  }),
);
