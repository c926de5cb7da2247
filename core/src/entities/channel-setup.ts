import { z } from 'zod';

import { PLACEHOLDERS } from '../reminders/template';
import { channelSchema } from './reminder';

/** Wording that WhatsApp or an SMS regulator has approved for the deployment. */
export const approvedTemplateSchema = z.object({
  /** Holds `{{1}}` for the first of `parameters`, and so on. */
  wording: z.string().min(1),
  /** `message` is the company's own template, rendered and signed. `statement` is the link to the customer's page. */
  parameters: z
    .array(z.enum([...PLACEHOLDERS, 'company', 'message', 'statement']))
    .refine((names) => names.includes('company') || names.includes('message'), 'must include company or message'),
  maxParameterLength: z.int().min(10).optional(),
});

/** A Hindi version is approved separately, and can order its parameters differently. */
export const approvedVersionsSchema = approvedTemplateSchema.extend({ hindi: approvedTemplateSchema.optional() });
export type ApprovedTemplate = z.infer<typeof approvedVersionsSchema>;

/** What the operator has configured. */
export const channelSetupSchema = z.object({
  channels: z.array(channelSchema),
  approvedTemplates: z.partialRecord(channelSchema, approvedVersionsSchema),
});
export type ChannelSetup = z.infer<typeof channelSetupSchema>;
