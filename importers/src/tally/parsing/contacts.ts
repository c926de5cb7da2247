import type { ContactAddress } from '@chukta/core';
import { uniqBy } from 'es-toolkit';

import { parseEmails, parseMobiles } from '../../contact-addresses';
import { getText, listElements, type ElementName, type XmlElement } from './elements';

export const CONTACT_FIELDS: ElementName[] = ['EMAIL', 'EMAILCC', 'LEDGERMOBILE', 'LEDGERPHONE', 'CONTACTDETAILS.LIST'];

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

export function hasInvalidMobile(ledger: XmlElement): boolean {
  const text = getText(ledger, 'LEDGERMOBILE');
  return text !== '' && parseMobiles(text, getText(ledger, 'LEDGERCOUNTRYISDCODE')).length === 0;
}
