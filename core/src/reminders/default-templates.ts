import type { CalendarDate } from '../dates/calendar-date';
import { CHANNELS, type Channel } from '../entities/reminder';
import type { Template } from '../entities/template';

const TEMPLATE_TONES = ['upcoming', 'gentle', 'firm'] as const;
export type TemplateTone = (typeof TEMPLATE_TONES)[number];

const NAMES: Record<TemplateTone, string> = { upcoming: 'Coming up', gentle: 'Gentle reminder', firm: 'Firm reminder' };

const REQUESTS: Record<TemplateTone, string> = {
  upcoming: 'This is a friendly note that {amount} on invoice {invoice} falls due on {dueDate}.',
  gentle: 'This is a gentle reminder that {amount} is outstanding on invoice {invoice}, due on {dueDate}.',
  firm: '{amount} on invoice {invoice} has been due since {dueDate}. Please pay it today, or tell us when we can expect it.',
};

const BODY_BUILDERS: Record<Channel, (request: string) => string> = {
  Email: (request) =>
    `Dear {customer},\n\n${request}\nPlease pay to {bank}.\n\nIf you have already paid, thank you, and please ignore this message.`,
  WhatsApp: (request) => `Hello {customer}.\n${request}\nPlease pay to {bank}.\nIf you have already paid, thank you.`,
  SMS: (request) => `${request}\nPay to {bank}.`,
  Call: (request) => `Hello, this is a message for {customer}.\n${request}\nIf you have already paid, thank you.`,
};

export function getDefaultTemplateId(channel: Channel, tone: TemplateTone): string {
  return `${channel.toLowerCase()}-${tone}`;
}

/** Every company starts with these, from gentle to firm. They can be edited but not deleted. */
export const DEFAULT_TEMPLATES = CHANNELS.flatMap((channel) =>
  TEMPLATE_TONES.map((tone) => ({
    id: getDefaultTemplateId(channel, tone),
    name: NAMES[tone],
    channel,
    body: BODY_BUILDERS[channel](REQUESTS[tone]),
  })),
);

export function isDefaultTemplate(templateId: string): boolean {
  return DEFAULT_TEMPLATES.some(({ id }) => id === templateId);
}

export function getManualTemplateId(
  channel: Channel,
  invoices: { dueDate: CalendarDate }[],
  today: CalendarDate,
): string {
  return getDefaultTemplateId(channel, invoices.some(({ dueDate }) => dueDate < today) ? 'gentle' : 'upcoming');
}

/** A reminder whose template was deleted after it was queued takes the gentle default. */
export function getTemplateBody(template: Template | null | undefined, channel: Channel): string {
  return template?.body ?? BODY_BUILDERS[channel](REQUESTS.gentle);
}
