import { z } from 'zod';

import { instantSchema } from '../dates/time-zone';
import { currencySchema } from '../money/amounts';
import { idSchema, nameSchema } from './fields';

export const taxIdSchema = z.string().trim().max(30, 'too-long');

export const companySchema = z.object({
  id: idSchema,
  formatVersion: z.int(),
  ownerId: idSchema,
  name: nameSchema,
  taxId: taxIdSchema.nullable(),
  baseCurrency: currencySchema,
  createdAt: instantSchema,
  /** When the company's next daily run is due. */
  nextRunAt: instantSchema,
});
export type Company = z.infer<typeof companySchema>;

/** Ignores what a phone's keyboard changes by itself: letter case, spacing and the shape of quotation marks. */
export function matchesCompanyName(company: Pick<Company, 'name'>, typedName: string): boolean {
  const normalizeText = (text: string): string =>
    text
      .normalize()
      .toLowerCase()
      .replace(/[\s'‘’"“”]/g, '');
  return normalizeText(typedName) === normalizeText(company.name);
}
