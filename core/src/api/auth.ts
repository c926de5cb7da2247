import { z } from 'zod';

import { emailSchema, mobileSchema } from '../contacts/addresses';
import { emptyResponseSchema } from './endpoint';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_INTERVAL_SECONDS = 30;

/** An e-mail address or an E.164 mobile number. */
export const identifierSchema = z.union([emailSchema, mobileSchema], 'identifier-invalid');

export const signInCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'code-incomplete');

export const authApi = {
  requestCode: {
    request: z.union([z.object({ email: emailSchema }), z.object({ phone: mobileSchema })], 'identifier-invalid'),
    response: emptyResponseSchema,
  },
  verifyCode: {
    request: z.object({ identifier: identifierSchema, code: signInCodeSchema }),
    response: z.object({ token: z.string() }),
  },
};

export type AuthErrorReason =
  | 'identifier-invalid'
  | 'identifier-locked'
  | 'code-incomplete'
  | 'code-incorrect'
  | 'code-expired'
  | 'code-requested-too-soon'
  | 'code-not-delivered'
  | 'mobile-sign-in-unavailable';
