import { z } from 'zod';

import { PLACEHOLDERS } from '../reminders/template';
import { createRequiredTextSchema, idSchema } from './fields';
import { channelSchema, type Channel } from './reminder';

export const templateSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  name: createRequiredTextSchema(40),
  channel: channelSchema,
  /** `findTemplateError` checks its length and its placeholders. */
  body: z.string('required').trim().min(1, 'required'),
  placeholders: z.array(z.enum(PLACEHOLDERS)),
});
export type Template = z.infer<typeof templateSchema>;

export function getMaxTemplateLength(channel: Channel): number {
  return channel === 'SMS' ? 480 : 1000;
}
