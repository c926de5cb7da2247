import { emailSchema, normalizeMobile, type ContactAddress } from '@chukta/core';
import { uniqBy } from 'es-toolkit';

import { getText, listElements, type ElementName, type XmlElement } from './elements';

export const CONTACT_FIELDS: ElementName[] = ['EMAIL', 'EMAILCC', 'LEDGERMOBILE', 'LEDGERPHONE', 'CONTACTDETAILS.LIST'];
const INDIAN_LANDLINE_PATTERN = /^\+91[1-5]/;

/** Returns a ledger's valid addresses. The first of each kind becomes the primary one. */
export function parseContacts(ledger: XmlElement): ContactAddress[] {
  const countryCode = getText(ledger, 'LEDGERCOUNTRYISDCODE');
  const contacts = [
    ...parseEmails(getText(ledger, 'EMAIL')),
    ...parseEmails(getText(ledger, 'EMAILCC')),
    ...parseMobiles(getText(ledger, 'LEDGERMOBILE'), countryCode),
    ...listElements(ledger, 'CONTACTDETAILS.LIST').flatMap((details) =>
      parseMobiles(getText(details, 'PHONENUMBER'), getText(details, 'COUNTRYISDCODE') || countryCode),
    ),
    ...parseMobiles(getText(ledger, 'LEDGERPHONE'), countryCode),
  ];
  return uniqBy(contacts, ({ value }) => value);
}

function parseEmails(text: string): ContactAddress[] {
  return text
    .split(/[\s,;]+/)
    .flatMap((part) => emailSchema.safeParse(part).data ?? [])
    .map((value) => ({ kind: 'Email', value }));
}

function parseMobiles(text: string, countryCode: string): ContactAddress[] {
  const prefix = countryCode && `+${countryCode.replace(/^[+0]+/, '')} `;
  return text
    .split(/[,;/]/)
    .map((part) => part.trim())
    .flatMap((part) => normalizeMobile(part.startsWith('+') ? part : prefix + part) ?? [])
    .filter((value) => !INDIAN_LANDLINE_PATTERN.test(value))
    .map((value) => ({ kind: 'Mobile', value }));
}
