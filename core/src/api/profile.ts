import { z } from 'zod';

import { emailSchema } from '../contacts/addresses';
import { idSchema } from '../entities/fields';
import { signInCodeSchema } from './auth';
import { emptyResponseSchema } from './endpoint';

export const profileApi = {
  requestEmailCode: { request: z.object({ email: emailSchema }), response: emptyResponseSchema },
  verifyEmail: { request: z.object({ email: emailSchema, code: signInCodeSchema }), response: emptyResponseSchema },
  requestDeletionCode: { request: z.object({}), response: emptyResponseSchema },
  deleteAccount: {
    request: z.object({
      code: signInCodeSchema,
      /** The companies that the user was shown. The request is refused when they own any other. */
      ownedCompanyIds: z.array(idSchema).max(1000),
    }),
    response: emptyResponseSchema,
  },
};

export type ProfileErrorReason = 'email-in-use' | 'email-already-verified' | 'owned-companies-changed';
