import {
  contactAddressSchema,
  normalizeName,
  toDecimal,
  type Amount,
  type ContactAddress,
  type SyncCustomer,
} from '@chukta/core';
import { memoize, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { parseEmails, parseMobiles } from '../contact-addresses';
import { getCustomerRef } from './entry';
import type { Line } from './line';

const MAX_CONTACT_COUNT = 10;

export const knownCustomerSchema = z.object({ name: z.string(), contacts: z.array(contactAddressSchema) });
type KnownCustomer = z.infer<typeof knownCustomerSchema>;

/** The customers of earlier and current sheets, by normalized name. */
export class CustomerDirectory {
  private readonly knownByName: Map<string, KnownCustomer>;
  private readonly currentByName = new Map<string, KnownCustomer & { closingBalance?: number }>();
  private readonly parseEmails = memoize(parseEmails);
  private readonly parseMobiles = memoize((text: string) => parseMobiles(text));

  constructor(knownCustomers: KnownCustomer[]) {
    this.knownByName = new Map(knownCustomers.map((customer) => [normalizeName(customer.name), customer]));
  }

  listNames(): string[] {
    return [...this.knownByName.keys(), ...this.currentByName.keys()];
  }

  parseContacts(line: Line): ContactAddress[] {
    const mobiles = this.parseMobiles(line.getText('mobile'));
    return [
      ...this.parseEmails(line.getText('email')),
      ...(mobiles.length > 0 ? mobiles : this.parseMobiles(line.getText('phone'))),
    ];
  }

  addCustomer(name: string, contacts: ContactAddress[]): void {
    const customer = this.currentByName.get(normalizeName(name)) ?? { name, contacts: [] };
    if (contacts.length > 0)
      customer.contacts = uniqBy([...customer.contacts, ...contacts], ({ value }) => value).slice(0, MAX_CONTACT_COUNT);
    this.currentByName.set(normalizeName(name), customer);
  }

  setClosingBalance(name: string, balance: Amount): void {
    const customer = this.currentByName.get(normalizeName(name));
    if (customer) customer.closingBalance = toDecimal(balance);
  }

  /** Returns the current sheets' customers. Each keeps its earlier contacts of a kind that these sheets lack. */
  listRecords(): (SyncCustomer & KnownCustomer)[] {
    return [...this.currentByName].map(([normalizedName, customer]) => {
      const earlierContacts = this.knownByName.get(normalizedName)?.contacts ?? [];
      const retained = earlierContacts.filter(
        ({ kind }) => !customer.contacts.some((contact) => contact.kind === kind),
      );
      return { externalRef: getCustomerRef(customer.name), ...customer, contacts: [...customer.contacts, ...retained] };
    });
  }

  listKnownCustomers(): KnownCustomer[] {
    const customers = [...this.listRecords(), ...this.knownByName.values()];
    return uniqBy(customers, ({ name }) => normalizeName(name)).map(({ name, contacts }) => ({ name, contacts }));
  }
}
