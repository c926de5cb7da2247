import { z } from 'zod';

import { emailSchema, mobileSchema } from '../contacts/addresses';
import { idSchema } from './fields';

export const contactAddressSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('Email'), value: emailSchema }),
  z.object({ kind: z.literal('Mobile'), value: mobileSchema }),
]);
export type ContactAddress = z.infer<typeof contactAddressSchema>;

export const contactSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  kind: z.enum(['Email', 'Mobile']),
  value: z.string(),
  whatsappOptIn: z.boolean(),
  /** At most one contact of each kind is primary; messages go to it. */
  primary: z.boolean(),
  /** A user's edit makes a Sync contact Manual, after which no sync changes it. */
  source: z.enum(['Sync', 'Manual']),
  /** A removed contact stays stored so that a sync does not restore it. */
  isRemoved: z.boolean(),
  isUnsubscribed: z.boolean(),
  /** True when the provider refused the latest message to it, or could not deliver it. */
  isUndeliverable: z.boolean().optional(),
});
export type Contact = z.infer<typeof contactSchema>;

export function createContact(fields: Pick<Contact, 'id' | 'customerId' | 'kind' | 'value' | 'source'>): Contact {
  return { ...fields, whatsappOptIn: false, primary: false, isRemoved: false, isUnsubscribed: false };
}

export function isUsableContact(contact: Contact): boolean {
  return !contact.isRemoved && !contact.isUnsubscribed;
}
