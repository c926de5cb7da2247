import { emailSchema } from '@chukta/core';
import { z } from 'zod';

import { smsProfileSchema, voiceProfileSchema, whatsappConfigSchema } from '../channels/channel-config';

const encryptionKeySchema = z.base64().refine((key) => Buffer.byteLength(key, 'base64') === 32, 'must be 32 bytes');

/** `docs/notifications.md` describes each field. */
const apnsConfigSchema = z.strictObject({
  teamId: z.string().min(1),
  keyId: z.string().min(1),
  privateKey: z.string().startsWith('-----BEGIN PRIVATE KEY-----'),
  bundleId: z.string().min(1),
  environment: z.enum(['production', 'development']).default('production'),
});

/** Links append a path that starts with a slash. */
const baseUrlSchema = z.url().transform((url) => url.replace(/\/+$/, ''));

const configSchema = z.strictObject({
  /** `smtps://user:password@host:465` */
  smtpUrl: z.url({ protocol: /^smtps?$/ }),
  mailFrom: emailSchema,
  /** The public address under which the HTTPS functions answer. */
  functionsUrl: baseUrlSchema,
  /** The web app's address, for links in e-mails. */
  appUrl: baseUrlSchema,
  /** Keys the hashes of sign-in codes and pairing codes, which are too short to withstand an unkeyed search. */
  signingKey: z.string().min(32),
  dailyMessageLimit: z.int().positive().default(1000),
  /** AES-256 keys for account numbers, by version. The highest version encrypts. */
  encryptionKeys: z
    .record(z.string().regex(/^[1-9]\d*$/), encryptionKeySchema)
    .refine((keys) => Object.keys(keys).length > 0, 'must hold a key'),
  providerTimeoutSeconds: z.int().positive().default(15),
  whatsapp: whatsappConfigSchema.optional(),
  sms: smsProfileSchema.optional(),
  voice: voiceProfileSchema.optional(),
  apns: apnsConfigSchema.optional(),
});

export type Config = z.infer<typeof configSchema>;

export function parseConfig(value: unknown): Config {
  const result = configSchema.safeParse(value);
  if (!result.success) throw new Error(`CHUKTA_CONFIG is invalid.\n${z.prettifyError(result.error)}`);
  return result.data;
}
