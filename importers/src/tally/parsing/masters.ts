import { contactAddressSchema, type CalendarDate } from '@chukta/core';
import { z } from 'zod';

import { parseBillDate } from './bills';
import { CONTACT_FIELDS, hasInvalidMobile, parseContacts } from './contacts';
import { parseDate } from './dates';
import { findChild, getAttribute, getText, listElements, type ElementName, type XmlElement } from './elements';

const OPENING_FIELDS: ElementName[] = ['OPENINGBALANCE', 'BILLALLOCATIONS.LIST'];

/** After a year-end split two companies share a `guid`; the other fields tell them apart. */
export interface TallyCompany {
  name: string;
  guid: string;
  number: string;
  booksFrom: CalendarDate | null;
  /** Each save or deletion of a voucher raises it. A saved voucher takes it as its `alterId`. */
  voucherCounter: number;
  /** The same for masters. */
  masterCounter: number;
}

/** A group or a voucher type. */
export const categorySchema = z.object({
  name: z.string(),
  parent: z.string(),
  /** A built-in one's original name. Empty for one that a user created, and undefined when it was not exported. */
  reservedName: z.string().optional(),
  alterId: z.number(),
});
export type TallyCategory = z.infer<typeof categorySchema>;

const openingBillSchema = z.object({
  name: z.string(),
  date: z.string().nullable(),
  creditPeriod: z.string(),
  amount: z.string(),
});

/** An undefined field was not exported. Amounts and periods stay as text, because only a customer's are read. */
export const ledgerSchema = z.object({
  name: z.string(),
  alterId: z.number(),
  guid: z.string().optional(),
  parent: z.string().optional(),
  currencySymbol: z.string().optional(),
  creditPeriod: z.string().optional(),
  contacts: z.array(contactAddressSchema).optional(),
  hasInvalidMobile: z.boolean().optional(),
  opening: z.object({ balance: z.string().optional(), bills: z.array(openingBillSchema) }).optional(),
  closingBalance: z.string().optional(),
});
export type TallyLedger = z.infer<typeof ledgerSchema>;

/** Masters refer to each other by name, without regard to case. */
export function getNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}

export function getMasterName(element: XmlElement): string {
  const listedName = listElements(element, 'NAME.LIST', 'NAME')[0]?.text ?? '';
  return getAttribute(element, 'NAME') || getText(element, 'NAME') || listedName;
}

export function parseAlterId(element: XmlElement): number {
  return Number(getText(element, 'ALTERID')) || 0;
}

export function parseCompany(element: XmlElement): TallyCompany {
  const booksFrom = getText(element, 'BOOKSFROM');
  return {
    name: getMasterName(element),
    guid: getText(element, 'GUID'),
    number: getText(element, 'COMPANYNUMBER'),
    booksFrom: booksFrom ? parseDate(booksFrom) : null,
    voucherCounter: Number(getText(element, 'ALTVCHID')),
    masterCounter: Number(getText(element, 'ALTMSTID')),
  };
}

export function parseCategory(element: XmlElement): TallyCategory {
  return {
    name: getMasterName(element),
    parent: getText(element, 'PARENT') || 'Primary',
    reservedName: element.attributes.RESERVEDNAME ?? findChild(element, 'RESERVEDNAME')?.text,
    alterId: parseAlterId(element),
  };
}

/**
 * Tally omits unset fields. A file export holds every field that is set, but a reply only the requested ones, so there
 * an absent field counts as unset only when another ledger has it.
 */
export function parseLedgers(elements: XmlElement[], isFileExport: boolean): TallyLedger[] {
  const fieldNames = new Set(elements.flatMap(({ children }) => children.map(({ name }) => name)));
  const isExported = (name: ElementName): boolean => isFileExport || fieldNames.has(name);
  return elements.map((element) => ({
    name: getMasterName(element),
    alterId: parseAlterId(element),
    guid: getText(element, 'GUID') || undefined,
    parent: findChild(element, 'PARENT')?.text,
    currencySymbol: findChild(element, 'CURRENCYNAME')?.text,
    creditPeriod: isExported('BILLCREDITPERIOD') ? getText(element, 'BILLCREDITPERIOD') : undefined,
    contacts: CONTACT_FIELDS.some(isExported) ? parseContacts(element) : undefined,
    hasInvalidMobile: hasInvalidMobile(element),
    opening: OPENING_FIELDS.some(isExported) ? parseOpening(element) : undefined,
    closingBalance: findChild(element, 'CLOSINGBALANCE')?.text,
  }));
}

function parseOpening(ledger: XmlElement): TallyLedger['opening'] {
  const balance = findChild(ledger, 'OPENINGBALANCE')?.text;
  const bills = listElements(ledger, 'BILLALLOCATIONS.LIST')
    .filter((allocation) => getText(allocation, 'OPENINGBALANCE'))
    .map((allocation) => ({
      name: getText(allocation, 'NAME'),
      date: parseBillDate(allocation),
      creditPeriod: getText(allocation, 'BILLCREDITPERIOD'),
      amount: getText(allocation, 'OPENINGBALANCE'),
    }));
  return { balance, bills };
}
