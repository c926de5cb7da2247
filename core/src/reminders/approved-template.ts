import type { ApprovedTemplate } from '../entities/channel-setup';
import type { Language } from '../entities/language';
import { MESSAGE_WORDINGS } from './message-wording';
import { joinMessageParts, type MessagePart, type PlaceholderValues } from './template';

type ParameterName = ApprovedTemplate['parameters'][number];

interface ParameterSources {
  language: Language;
  values: PlaceholderValues;
  companyName: string;
  statementUrl: string;
  messageParts: MessagePart[];
}

export interface ComposedMessage {
  parts: MessagePart[];
  /** The values of the approved template's parameters; empty without one. */
  parameters: string[];
}

export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

export function selectApprovedVersion<Version>(
  template: Version & { hindi?: NoInfer<Version> },
  language: Language,
): Version {
  return language === 'hi' && template.hindi ? template.hindi : template;
}

/** Fixed wording that has no Hindi version takes English values, so that no sentence mixes the two. */
export function getValueLanguage(template: ApprovedTemplate | undefined, language: Language): Language {
  const isFixedInEnglish = template && !template.hindi && !template.parameters.includes('message');
  return isFixedInEnglish ? 'en' : language;
}

export function fillApprovedTemplate(template: ApprovedTemplate, sources: ParameterSources): ComposedMessage {
  const parameters = template.parameters.map((name) => getParameterParts(name, sources, template.maxParameterLength));
  const parts = template.wording
    .split(/\{\{(\d+)\}\}/)
    .flatMap((text, index) => (index % 2 === 0 ? [{ text, placeholder: null }] : (parameters[Number(text) - 1] ?? [])));
  return { parts, parameters: parameters.map(joinMessageParts) };
}

/** A parameter is one line. Only names and invoice lists are shortened: a cut amount or account would mislead. */
function getParameterParts(name: ParameterName, sources: ParameterSources, maxLength = Infinity): MessagePart[] {
  const shortenText = (text: string): string => (text.length > maxLength ? `${text.slice(0, maxLength - 3)}...` : text);

  if (name === 'message') return sources.messageParts.map((part) => ({ ...part, text: collapseWhitespace(part.text) }));
  if (name === 'company') return [{ text: shortenText(sources.companyName), placeholder: null }];
  if (name === 'statement') return [{ text: sources.statementUrl, placeholder: null }];
  // Approved wording is fixed, so its `{bank}` line cannot be left out.
  const text = sources.values[name] ?? MESSAGE_WORDINGS[sources.language].usualAccount;
  return [{ text: name === 'customer' || name === 'invoice' ? shortenText(text) : text, placeholder: name }];
}
