import { approvedTemplateSchema } from '@chukta/core';
import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const parametersSchema = z.record(z.string(), z.json());
const patternSchema = z.string().transform((source) => new RegExp(source));

/** `docs/channels.md` describes each field. */
const gatewayProfileSchema = z.strictObject({
  method: z.enum(['GET', 'POST']).default('POST'),
  url: httpUrlSchema,
  headers: z.record(z.string(), z.string()).default({}),
  basicAuth: z.object({ username: z.string(), password: z.string() }).optional(),
  encoding: z.enum(['query', 'form', 'json']),
  parameters: parametersSchema,
  unicodeParameters: parametersSchema.default({}),
  successCondition: z.object({ path: z.string().optional(), pattern: patternSchema }).optional(),
  messageIdPath: z.string().optional(),
  messageIdPattern: patternSchema.optional(),
  callback: z
    .object({
      statusField: z.string(),
      statusMap: z.record(z.string(), z.enum(['Delivered', 'Failed'])),
      idField: z.string().optional(),
      secret: z.string().min(32).optional(),
      responseBody: z.string().default(''),
    })
    .optional(),
});
export type GatewayProfile = z.infer<typeof gatewayProfileSchema>;

const accountTemplateSchema = z.object({ id: z.string(), wording: z.string().includes('{{1}}') });

const smsTemplateSchema = approvedTemplateSchema.extend({
  id: z.string(),
  maxParameterLength: z.int().min(10).default(30),
});

export const smsProfileSchema = gatewayProfileSchema.extend({
  entityId: z.string().optional(),
  reminderTemplate: smsTemplateSchema.extend({ hindi: smsTemplateSchema.optional() }).optional(),
  codeTemplate: accountTemplateSchema.optional(),
  bankChangeTemplate: accountTemplateSchema.optional(),
});
export type SmsProfile = z.infer<typeof smsProfileSchema>;

export const voiceProfileSchema = gatewayProfileSchema.extend({
  answer: z.object({ contentType: z.string(), bodyTemplate: z.json() }).optional(),
});

const whatsappTemplateSchema = approvedTemplateSchema.extend({ name: z.string(), language: z.string() });

export const whatsappConfigSchema = z.strictObject({
  graphUrl: httpUrlSchema.default('https://graph.facebook.com'),
  graphVersion: z.string().default('v26.0'),
  phoneNumberId: z.string(),
  accessToken: z.string(),
  appSecret: z.string().min(1),
  verifyToken: z.string().min(1),
  template: whatsappTemplateSchema.extend({ hindi: whatsappTemplateSchema.optional() }),
});
export type WhatsappConfig = z.infer<typeof whatsappConfigSchema>;
