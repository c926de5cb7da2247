import type { FollowupStep } from '../entities/followup-step';
import type { Language } from '../entities/language';
import type { Channel } from '../entities/reminder';
import type { Template } from '../entities/template';
import { getDefaultTemplateId, listDefaultTemplates } from '../reminders/default-templates';
import { listPlaceholders } from '../reminders/template';
import type { TemplateTone } from '../reminders/template-wording';
import { getDocumentPath } from '../storage/paths';

const SUGGESTED_STEPS: { offsetDays: number; channel: Channel; tone: TemplateTone }[] = [
  { offsetDays: -3, channel: 'Email', tone: 'upcoming' },
  { offsetDays: 3, channel: 'Email', tone: 'gentle' },
  { offsetDays: 7, channel: 'WhatsApp', tone: 'gentle' },
  { offsetDays: 15, channel: 'SMS', tone: 'firm' },
  { offsetDays: 30, channel: 'Call', tone: 'firm' },
];

type DefaultDocument = [path: string, document: Template | FollowupStep];

/** Returns a new company's templates and its suggested schedule, whose steps are disabled. */
export function listDefaultFollowupDocuments(companyId: string, language: Language): DefaultDocument[] {
  const templates = listDefaultTemplates(language).map((template): DefaultDocument => [
    getDocumentPath(companyId, 'templates', template.id),
    { ...template, companyId, placeholders: listPlaceholders(template.body) },
  ]);
  const steps = SUGGESTED_STEPS.map(({ offsetDays, channel, tone }, index): DefaultDocument => {
    const id = `suggested-${index + 1}`;
    const step = {
      id,
      companyId,
      offsetDays,
      channel,
      templateId: getDefaultTemplateId(channel, tone),
      enabled: false,
    };
    return [getDocumentPath(companyId, 'followupSteps', id), step];
  });
  return [...templates, ...steps];
}
