import { z } from 'zod';

import { contactAddressSchema } from '../entities/contact';
import { idSchema, nameSchema } from '../entities/fields';
import { commandSchema, emptyResponseSchema } from './endpoint';

// The client generates the ID of a new record, so that a later command in its outbox can refer to the record.
const customerCommandSchema = commandSchema.extend({ customerId: idSchema });

export const customersApi = {
  saveCustomer: {
    request: customerCommandSchema.extend({
      name: nameSchema,
      /** Contacts to add to those that the customer has. */
      newContacts: z.array(contactAddressSchema).max(2).default([]),
    }),
    response: emptyResponseSchema,
  },
};

export type CustomersErrorReason = 'customer-synced';
