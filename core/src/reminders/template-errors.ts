import type { Channel } from '../entities/reminder';
import { getMaxTemplateLength } from '../entities/template';
import { DomainError } from '../errors';
import { PLACEHOLDERS } from './template';

/** Returns why `body` cannot be saved for `channel`, or null when it can. */
export function findTemplateError(body: string, channel: Channel): DomainError | null {
  const limit = getMaxTemplateLength(channel);
  if (body.length > limit) {
    return new DomainError('template-too-long', `body.length ${body.length} exceeds ${limit}`, { limit });
  }
  const placeholder = body.match(/\{+[^{}]*\}+/g)?.find((text) => !PLACEHOLDERS.some((name) => text === `{${name}}`));
  return placeholder
    ? new DomainError('placeholder-unknown', `body holds the unknown placeholder ${placeholder}`, { placeholder })
    : null;
}
