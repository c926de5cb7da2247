export const PLACEHOLDERS = ['customer', 'invoice', 'amount', 'dueDate', 'bank'] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

/** A null value leaves out each line that holds its placeholder, or only the placeholder if every line holds it. */
export type PlaceholderValues = Record<Placeholder, string | null>;

export interface MessagePart {
  text: string;
  /** Null for the template's own text. */
  placeholder: Placeholder | null;
}

const PLACEHOLDER_PATTERN = new RegExp(`(\\{(?:${PLACEHOLDERS.join('|')})\\})`);

/** Returns `body` whole when no text would remain, as with a template of one line. */
function omitIncompleteLines(body: string, values: PlaceholderValues): string {
  const missingPlaceholders = PLACEHOLDERS.filter((name) => values[name] === null);
  const remainingText = body
    .split('\n')
    .filter((line) => !missingPlaceholders.some((name) => line.includes(`{${name}}`)))
    .join('\n');
  return remainingText.trim() === '' ? body : remainingText;
}

/** Substitutes in one pass, so a value that looks like a placeholder stays text. */
export function renderTemplate(body: string, values: PlaceholderValues): MessagePart[] {
  return omitIncompleteLines(body, values)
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
