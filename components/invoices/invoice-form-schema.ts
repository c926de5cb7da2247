import { dueDateCheck, invoiceFieldsSchema, typedAmountSchema } from '@chukta/core';
import type { z } from 'zod';

import type { SchemaForm } from '@/hooks/use-schema-form';

export const invoiceFormSchema = invoiceFieldsSchema.extend({ amount: typedAmountSchema }).check(dueDateCheck);

export type InvoiceFormState = SchemaForm<z.input<typeof invoiceFormSchema>, z.output<typeof invoiceFormSchema>>;
