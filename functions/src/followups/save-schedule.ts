import { DomainError, getCollectionPath, getDocumentPath } from '@chukta/core';
import { differenceBy } from 'es-toolkit';

import { defineCompanyCallable } from '../runtime/callable';
import { runCommand } from '../runtime/command';
import { createRandomId } from '../runtime/hashing';

export const saveFollowupSteps = defineCompanyCallable('saveFollowupSteps', 'administer', (request, context) =>
  runCommand(context, request, async (transaction) => {
    const { companyId } = request;
    const [storedSteps, templates] = await Promise.all([
      transaction.listDocuments({ path: getCollectionPath(companyId, 'followupSteps') }),
      transaction.listDocuments({ path: getCollectionPath(companyId, 'templates') }),
    ]);
    const steps = request.steps.map((step) => ({ ...step, id: step.id ?? createRandomId(), companyId }));

    for (const step of steps) {
      if (!templates.some(({ id, channel }) => id === step.templateId && channel === step.channel)) {
        throw new DomainError('template-not-found', `channel ${step.channel} has no template ${step.templateId}`);
      }
      transaction.setDocument(getDocumentPath(companyId, 'followupSteps', step.id), step);
    }
    for (const { id } of differenceBy(storedSteps, steps, (step) => step.id)) {
      transaction.deleteDocument(getDocumentPath(companyId, 'followupSteps', id));
    }
    return {};
  }),
);
