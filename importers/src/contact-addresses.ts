import { emailSchema, normalizeMobile, type ContactAddress } from '@chukta/core';

const INDIAN_LANDLINE_PATTERN = /^\+91[1-5]/;

/** Returns the valid addresses of a field that may list several. */
export function parseEmails(text: string): ContactAddress[] {
  return text
    .split(/[\s,;<>]+/)
    .flatMap((part) => (part.includes('@') && emailSchema.safeParse(part).data) || [])
    .map((value) => ({ kind: 'Email', value }));
}

/** Returns the valid mobile numbers of a field that may list several. Without `countryCode` they are Indian. */
export function parseMobiles(text: string, countryCode = ''): ContactAddress[] {
  const prefix = countryCode && `+${countryCode.replace(/^[+0]+/, '')} `;
  return text
    .split(/[,;/]/)
    .map((part) => part.trim())
    .filter((part) => part !== '')
    .flatMap((part) => normalizeMobile(part.startsWith('+') ? part : prefix + part) ?? [])
    .filter((value) => !INDIAN_LANDLINE_PATTERN.test(value))
    .map((value) => ({ kind: 'Mobile', value }));
}
