import { z } from 'zod';

import { timeZoneSchema } from '../dates/time-zone';
import { taxIdSchema } from '../entities/company';
import { idSchema, nameSchema } from '../entities/fields';
import { languageSchema } from '../entities/language';
import { DEFAULT_SETTINGS } from '../entities/settings';
import { currencySchema } from '../money/amounts';
import { companyRequestSchema, emptyResponseSchema, requestIdSchema } from './endpoint';

export const companyFieldsSchema = z.object({
  name: nameSchema,
  taxId: taxIdSchema.nullish(),
  baseCurrency: currencySchema.default('INR'),
  timezone: timeZoneSchema.default(DEFAULT_SETTINGS.timezone),
  messageLanguage: languageSchema.default(DEFAULT_SETTINGS.messageLanguage),
});

export const companiesApi = {
  registerCompany: {
    request: companyFieldsSchema.extend({ requestId: requestIdSchema }),
    response: z.object({ companyId: idSchema }),
  },
  deleteCompany: {
    request: companyRequestSchema.extend({ typedName: nameSchema }),
    response: emptyResponseSchema,
  },
};

export type CompaniesErrorReason = 'company-name-mismatch';
