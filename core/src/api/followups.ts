import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { accountNumberSchema, bankDetailSchema } from '../entities/bank-detail';
import { idSchema } from '../entities/fields';
import { followupStepSchema } from '../entities/followup-step';
import { settingsSchema } from '../entities/settings';
import { templateSchema } from '../entities/template';
import { followupPreviewSchema } from '../followups/preview';
import { commandSchema, companyRequestSchema, emptyResponseSchema } from './endpoint';

const MAX_STEP_COUNT = 20;

export const scheduleSchema = z
  .array(followupStepSchema.omit({ companyId: true }).extend({ id: idSchema.nullish() }))
  .max(MAX_STEP_COUNT, 'too-many-steps')
  .refine((steps) => uniqBy(steps, (step) => step.id ?? step).length === steps.length, 'step-repeated')
  .refine(
    (steps) => uniqBy(steps, ({ offsetDays, channel }) => `${offsetDays} ${channel}`).length === steps.length,
    'step-repeated',
  );

export const bankFieldsSchema = bankDetailSchema
  .pick({ accountName: true, bankCode: true })
  .extend({ accountNumber: accountNumberSchema, note: bankDetailSchema.shape.note.optional() });

export const followupsApi = {
  saveFollowupSteps: { request: commandSchema.extend({ steps: scheduleSchema }), response: emptyResponseSchema },
  /** Changes the settings that the request names. */
  saveFollowupSettings: {
    request: commandSchema.extend({ settings: settingsSchema.partial() }),
    response: emptyResponseSchema,
  },
  saveTemplate: {
    request: commandSchema.extend({ template: templateSchema.omit({ companyId: true, placeholders: true }) }),
    response: emptyResponseSchema,
  },
  deleteTemplate: { request: commandSchema.extend({ templateId: idSchema }), response: emptyResponseSchema },
  /** It has no `requestId`, so it cannot enter the outbox, which would store the number on the device. */
  saveBankDetail: { request: companyRequestSchema.extend(bankFieldsSchema.shape), response: emptyResponseSchema },
  previewFollowups: {
    request: companyRequestSchema.extend({ trialStepId: idSchema.nullish() }),
    response: followupPreviewSchema,
  },
};

export type FollowupsErrorReason =
  | 'offset-invalid'
  | 'step-repeated'
  | 'too-many-steps'
  | 'weekly-cap-invalid'
  | 'credit-days-invalid'
  | 'repeat-days-invalid'
  | 'template-not-found'
  | 'template-name-taken'
  | 'template-in-use'
  | 'template-too-long'
  | 'too-many-templates'
  | 'placeholder-unknown'
  | 'account-number-invalid'
  | 'account-number-exposed'
  | 'account-numbers-differ'
  | 'bank-code-invalid';
