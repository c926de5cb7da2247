export const PLACEHOLDERS = ['customer', 'invoice', 'amount', 'dueDate', 'bank'] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

/** A null value leaves out each line that holds its placeholder. */
export type PlaceholderValues = Record<Placeholder, string | null>;

export interface MessagePart {
  text: string;
  /** Null for the template's own text. */
  placeholder: Placeholder | null;
}

const PLACEHOLDER_PATTERN = new RegExp(`(\\{(?:${PLACEHOLDERS.join('|')})\\})`);

/** Substitutes in one pass, so a value that looks like a placeholder stays text. */
export function renderTemplate(body: string, values: PlaceholderValues): MessagePart[] {
  const missingPlaceholders = PLACEHOLDERS.filter((name) => values[name] === null);
  return body
    .split('\n')
    .filter((line) => !missingPlaceholders.some((name) => line.includes(`{${name}}`)))
    .join('\n')
    .trim()
    .split(PLACEHOLDER_PATTERN)
    .map((text) => {
      const placeholder = PLACEHOLDERS.find((name) => text === `{${name}}`) ?? null;
      return { text: placeholder ? (values[placeholder] ?? '') : text, placeholder };
    });
}

export function joinMessageParts(parts: MessagePart[]): string {
  return parts.map(({ text }) => text).join('');
}

export function listPlaceholders(body: string): Placeholder[] {
  return PLACEHOLDERS.filter((name) => body.includes(`{${name}}`));
}
