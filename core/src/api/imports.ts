import { z } from 'zod';

import { idSchema } from '../entities/fields';
import { importPreviewSchema } from '../imports/import-preview';
import { sheetMappingSchema } from '../imports/mapping';
import { companyRequestSchema } from './endpoint';

const uploadedFileSchema = z.object({ name: z.string().max(300), base64: z.string() });
export type UploadedFile = z.infer<typeof uploadedFileSchema>;

const importRequestSchema = companyRequestSchema.extend({
  /** One spreadsheet, or the Tally XML files of one company. */
  files: z.array(uploadedFileSchema).min(1).max(100),
  /** The user's corrections and answers. The rest is remembered or detected. */
  mapping: sheetMappingSchema.partial().default({}),
  /** Settles the imported invoices that an outstanding report no longer lists. */
  shouldSettleUnlisted: z.boolean().default(false),
});

export const importsApi = {
  previewImport: { request: importRequestSchema, response: importPreviewSchema },
  /** A long import returns a `cursor`, and the client calls again with it until it is null. */
  importFiles: {
    request: importRequestSchema.extend({ importId: idSchema, cursor: idSchema.nullable().default(null) }),
    response: z.object({ cursor: idSchema.nullable() }),
  },
};

export type ImportsErrorReason =
  | 'import-too-large'
  | 'import-too-many-rows'
  | 'import-file-empty'
  | 'import-format-unknown'
  | 'import-workbook-binary'
  | 'import-workbook-protected'
  | 'import-no-invoices'
  | 'import-several-spreadsheets'
  | 'import-value-out-of-range'
  | 'import-refused';
