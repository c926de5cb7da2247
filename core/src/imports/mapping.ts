import { z } from 'zod';

export const MAX_IMPORT_BYTE_COUNT = 10_000_000;
export const MAX_IMPORT_ROW_COUNT = 100_000;

export const SHEET_KINDS = ['Invoices', 'Outstanding', 'Payments', 'Vouchers', 'Contacts'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

/** The fields that each kind of sheet can have, in the order in which the app lists them. */
export const FIELDS_BY_SHEET_KIND = {
  Invoices: [
    'customer',
    'number',
    'date',
    'dueDate',
    'amount',
    'lineAmount',
    'item',
    'balance',
    'paidAmount',
    'paidDate',
    'type',
    'status',
    'currency',
    'exchangeRate',
    'email',
    'mobile',
    'phone',
  ],
  Outstanding: [
    'customer',
    'number',
    'date',
    'dueDate',
    'balance',
    'amount',
    'type',
    'status',
    'currency',
    'email',
    'mobile',
  ],
  Payments: [
    'customer',
    'date',
    'amount',
    'number',
    'reference',
    'invoiceNumber',
    'appliedAmount',
    'withheldAmount',
    'unusedAmount',
    'type',
    'status',
    'currency',
    'exchangeRate',
  ],
  Vouchers: ['customer', 'date', 'type', 'number', 'debit', 'credit', 'account', 'dueDate'],
  Contacts: ['customer', 'email', 'mobile', 'phone'],
} as const;

export const sheetFieldSchema = z.enum(SHEET_KINDS.flatMap((kind) => FIELDS_BY_SHEET_KIND[kind]));
export type SheetField = z.infer<typeof sheetFieldSchema>;

export const DATE_ORDERS = ['DayFirst', 'MonthFirst'] as const;
export const DECIMAL_MARKS = ['Point', 'Comma'] as const;

export const sheetMappingSchema = z.object({
  kind: z.enum(SHEET_KINDS),
  /** The zero-based index of each field's column. */
  columns: z.partialRecord(sheetFieldSchema, z.int().min(0)),
  /** This and `decimalMark` are the user's answers. They apply only where the file's own values fit both. */
  dateOrder: z.enum(DATE_ORDERS).nullable(),
  decimalMark: z.enum(DECIMAL_MARKS).nullable(),
});
export type SheetMapping = z.infer<typeof sheetMappingSchema>;
export type DateOrder = NonNullable<SheetMapping['dateOrder']>;
export type DecimalMark = NonNullable<SheetMapping['decimalMark']>;
