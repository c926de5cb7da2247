import { countBy, partition, pick, sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { Account } from '../accounts/account';
import { addToSums } from '../accounts/totals';
import { invoiceSchema, type Invoice } from '../entities/invoice';
import type { Amount } from '../money/amounts';
import { isBalancingAdjustment } from './balancing-adjustment';
import type { CustomerImport } from './customer-imports';
import type { CustomerImportPlan } from './plan-import';
import { isRejectedRow, omittedRowSchema, sheetLayoutSchema, type OmittedRow } from './sheet-report';

const MAX_LISTED_INVOICE_COUNT = 200;
/** Keeps the response within a few megabytes. */
const MAX_LISTED_ROW_COUNT = 10_000;

const recordTotalsSchema = z.object({ count: z.int(), amountsByCurrency: z.record(z.string(), z.int()) });
type RecordTotals = z.infer<typeof recordTotalsSchema>;

const importEffectsSchema = z.object({
  /** What the file holds. */
  customerCount: z.int(),
  invoices: recordTotalsSchema,
  payments: recordTotalsSchema,
  /** What the import changes. */
  editCount: z.int(),
  newCustomerCount: z.int(),
  newInvoiceCount: z.int(),
  newPaymentCount: z.int(),
  newContactCount: z.int(),
  removedRecordCount: z.int(),
  raisedInvoiceCount: z.int(),
  mismatchedCustomerCount: z.int(),
  receivableChange: z.int(),
  unallocatedChange: z.int(),
  /** The open invoices that an outstanding report no longer lists. */
  unlisted: recordTotalsSchema,
  unlistedInvoices: z.array(
    invoiceSchema.pick({ id: true, customerName: true, number: true, balance: true, currency: true }),
  ),
});
export type ImportEffects = z.infer<typeof importEffectsSchema>;

export const importPreviewSchema = z.object({
  /** Null for Tally XML. */
  layout: sheetLayoutSchema.nullable(),
  /** The company's total before the import. */
  receivable: z.int(),
  effects: importEffectsSchema,
  rejectedRowCount: z.int(),
  skippedCountsByCause: z.partialRecord(omittedRowSchema.shape.cause, z.int()),
  /** The rejected rows, then the skipped ones. */
  omittedRows: z.array(omittedRowSchema),
  unreadSheetNames: z.array(z.string()),
  /** What the Tally reader left out or assumed. */
  notes: z.array(z.string()),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export function createEmptyImportEffects(): ImportEffects {
  const createTotals = (): RecordTotals => ({ count: 0, amountsByCurrency: {} });
  return {
    customerCount: 0,
    invoices: createTotals(),
    payments: createTotals(),
    editCount: 0,
    newCustomerCount: 0,
    newInvoiceCount: 0,
    newPaymentCount: 0,
    newContactCount: 0,
    removedRecordCount: 0,
    raisedInvoiceCount: 0,
    mismatchedCustomerCount: 0,
    receivableChange: 0,
    unallocatedChange: 0,
    unlisted: createTotals(),
    unlistedInvoices: [],
  };
}

interface CustomerOutcome {
  file: CustomerImport;
  plan: CustomerImportPlan;
  before: Account | null;
  after: Account;
}

export function addImportEffects(effects: ImportEffects, { file, plan, before, after }: CustomerOutcome): void {
  const [idsBefore, idsAfter] = [listRecordIds(before), listRecordIds(after)];
  const countNew = (records: { id: string }[]): number =>
    records.filter(({ id }) => idsAfter.has(id) && !idsBefore.has(id)).length;
  const balancesBefore = new Map(before?.invoices.map(({ id, balance }) => [id, balance]));

  if (!before || file.contacts.length + file.invoices.length + file.payments.length > 0) effects.customerCount += 1;
  if (!plan.rejection) {
    for (const { currency, amount } of file.invoices) addRecord(effects.invoices, currency, amount);
    for (const { currency, amount } of file.payments) addRecord(effects.payments, currency, amount);
  }
  effects.editCount += plan.edits.length;
  effects.newCustomerCount += before ? 0 : 1;
  effects.newInvoiceCount += countNew(after.invoices);
  effects.newPaymentCount += countNew(after.payments);
  effects.newContactCount += after.contacts.length - (before?.contacts.length ?? 0);
  effects.removedRecordCount += sumBy([...idsBefore], (id) => (idsAfter.has(id) ? 0 : 1));
  effects.raisedInvoiceCount += after.invoices.filter(
    ({ id, balance }) => balance > (balancesBefore.get(id) ?? Infinity),
  ).length;
  if (after.customer.source === 'Manual' && after.customer.closingBalance !== null)
    effects.mismatchedCustomerCount += 1;
  effects.receivableChange += after.customer.balance - (before?.customer.balance ?? 0);
  effects.unallocatedChange += after.customer.totals.unallocated - (before?.customer.totals.unallocated ?? 0);
  for (const invoice of plan.unlistedInvoices.filter(({ isOpen }) => isOpen)) addUnlistedInvoice(effects, invoice);
}

function listRecordIds(account: Account | null): Set<string> {
  const records = account ? [...account.invoices, ...account.payments] : [];
  return new Set(records.filter((record) => !isBalancingAdjustment(record)).map(({ id }) => id));
}

function addRecord(totals: RecordTotals, currency: string, amount: Amount): void {
  totals.count += 1;
  addToSums(totals.amountsByCurrency, currency, amount);
}

function addUnlistedInvoice({ unlisted, unlistedInvoices }: ImportEffects, invoice: Invoice): void {
  addRecord(unlisted, invoice.currency, invoice.balance);
  if (unlistedInvoices.length < MAX_LISTED_INVOICE_COUNT)
    unlistedInvoices.push(pick(invoice, ['id', 'customerName', 'number', 'balance', 'currency']));
}

export function summarizeOmittedRows(
  rows: OmittedRow[],
): Pick<ImportPreview, 'rejectedRowCount' | 'skippedCountsByCause' | 'omittedRows'> {
  const [rejectedRows, skippedRows] = partition(rows, isRejectedRow);
  return {
    rejectedRowCount: rejectedRows.length,
    skippedCountsByCause: countBy(skippedRows, ({ cause }) => cause),
    omittedRows: [...rejectedRows, ...skippedRows].slice(0, MAX_LISTED_ROW_COUNT),
  };
}
