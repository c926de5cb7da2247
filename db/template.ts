import { DEFAULT_TEMPLATE_IDS, listPlaceholders, type Template } from '@chukta/core';
import { sortBy } from 'es-toolkit';

import { useCompany } from './company-scope';
import { mapLoadable, type Loadable } from './loadable';
import { useMessageSetup } from './message-setup';
import { upsertPending, useWaitingEdits, type WaitingCommand } from './pending';

function applyCommand(templates: Template[], { name, request }: WaitingCommand): Template[] {
  if (name === 'deleteTemplate') return templates.filter(({ id }) => id !== request.templateId);
  if (name !== 'saveTemplate') return templates;
  const { companyId, template } = request;
  return upsertPending(templates, { ...template, companyId, placeholders: listPlaceholders(template.body) });
}

function getSortIndex(template: Template): number {
  const index = DEFAULT_TEMPLATE_IDS.indexOf(template.id);
  return index === -1 ? DEFAULT_TEMPLATE_IDS.length : index;
}

/** Returns the defaults from gentle to firm and then the company's own, with the edits that wait in the outbox. */
export function useTemplates(): Loadable<Template[]> {
  const commands = useWaitingEdits();
  return mapLoadable(useMessageSetup(useCompany().companyId), ({ templates }) =>
    sortBy(commands.reduce(applyCommand, templates), [getSortIndex, 'name']),
  );
}
