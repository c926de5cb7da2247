import { z } from 'zod';

import { contactAddressSchema } from '../entities/contact';
import { idSchema, nameSchema } from '../entities/fields';
import { commandSchema, emptyResponseSchema } from './endpoint';

export const customerCommandSchema = commandSchema.extend({ customerId: idSchema });

/** The client generates the ID of a new record, so that a later command in its outbox can refer to the record. */
export const saveCommandSchema = customerCommandSchema.extend({
  /** True requires the record to exist, so that a late edit does not restore a deleted one. */
  isEdit: z.boolean().optional(),
});

export const customersApi = {
  saveCustomer: {
    request: saveCommandSchema.extend({
      name: nameSchema,
      /** Contacts to add to those that the customer has. */
      newContacts: z.array(contactAddressSchema).max(2).default([]),
    }),
    response: emptyResponseSchema,
  },
  removeCustomer: { request: customerCommandSchema, response: emptyResponseSchema },
  setAutomationPaused: {
    request: customerCommandSchema.extend({ automationPaused: z.boolean() }),
    response: emptyResponseSchema,
  },
  // A customer has one contact for each address, so the contact commands name a contact by its address.
  saveContact: {
    request: customerCommandSchema.extend({
      address: contactAddressSchema,
      /** The `value` that the edited contact had; absent for a new contact. */
      previousValue: z.string().max(254).optional(),
      whatsappOptIn: z.boolean(),
      primary: z.boolean(),
    }),
    response: emptyResponseSchema,
  },
  removeContact: {
    request: customerCommandSchema.extend({ value: z.string().max(254) }),
    response: emptyResponseSchema,
  },
};

export type CustomersErrorReason = 'customer-synced' | 'contact-repeated' | 'contact-limit';
