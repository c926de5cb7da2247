import type { ApprovedTemplate } from '../entities/channel-setup';
import { joinMessageParts, type MessagePart, type PlaceholderValues } from './template';

/** Approved wording is fixed, so its `{bank}` line cannot be left out. */
const MISSING_BANK_TEXT = 'our usual account';

type ParameterName = ApprovedTemplate['parameters'][number];

interface ParameterSources {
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
  const text = sources.values[name] ?? MISSING_BANK_TEXT;
  return [{ text: name === 'customer' || name === 'invoice' ? shortenText(text) : text, placeholder: name }];
}
