import type { CalendarDate } from '../dates/calendar-date';
import { LANGUAGES, type Language } from '../entities/language';
import { CHANNELS, type Channel } from '../entities/reminder';
import type { Template } from '../entities/template';
import { TEMPLATE_TONES, TEMPLATE_WORDINGS, type TemplateTone } from './template-wording';

type TemplateText = Pick<Template, 'id' | 'name' | 'channel' | 'body'>;

export function getDefaultTemplateId(channel: Channel, tone: TemplateTone): string {
  return `${channel.toLowerCase()}-${tone}`;
}

function getDefaultBody(channel: Channel, tone: TemplateTone, language: Language): string {
  const { bodyBuilders, requests } = TEMPLATE_WORDINGS[language];
  return bodyBuilders[channel](requests[tone]);
}

/** Every company starts with these, from gentle to firm. They can be edited but not deleted. */
export function listDefaultTemplates(language: Language): TemplateText[] {
  return CHANNELS.flatMap((channel) =>
    TEMPLATE_TONES.map((tone) => ({
      id: getDefaultTemplateId(channel, tone),
      name: TEMPLATE_WORDINGS[language].names[tone],
      channel,
      body: getDefaultBody(channel, tone, language),
    })),
  );
}

/** They are the same in every language. */
export const DEFAULT_TEMPLATE_IDS = listDefaultTemplates('en').map(({ id }) => id);

export function isDefaultTemplate(templateId: string): boolean {
  return DEFAULT_TEMPLATE_IDS.includes(templateId);
}

/** Returns the name and body of `template` in `language`. A name or a body that the company wrote stays as it is. */
export function translateTemplate(template: TemplateText, language: Language): Pick<Template, 'name' | 'body'> {
  const findDefault = (defaultLanguage: Language): TemplateText | undefined =>
    listDefaultTemplates(defaultLanguage).find(({ id }) => id === template.id);
  const isUnedited = (field: 'name' | 'body'): boolean =>
    LANGUAGES.some((defaultLanguage) => findDefault(defaultLanguage)?.[field] === template[field]);
  const translation = findDefault(language) ?? template;

  return {
    name: isUnedited('name') ? translation.name : template.name,
    body: isUnedited('body') ? translation.body : template.body,
  };
}

export function getManualTemplateId(
  channel: Channel,
  invoices: { dueDate: CalendarDate }[],
  today: CalendarDate,
): string {
  return getDefaultTemplateId(channel, invoices.some(({ dueDate }) => dueDate < today) ? 'gentle' : 'upcoming');
}

/** A reminder whose template was deleted after it was queued takes the gentle default. */
export function getTemplateBody(template: Template | null | undefined, channel: Channel, language: Language): string {
  return template?.body ?? getDefaultBody(channel, 'gentle', language);
}
