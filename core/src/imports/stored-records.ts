import { groupBy, minBy } from 'es-toolkit';

import { countDaysBetween } from '../dates/calendar-date';
import type { Invoice, InvoiceInput } from '../entities/invoice';
import type { Payment, PaymentInput } from '../entities/payment';
import { normalizeInvoiceNumber } from '../matching/invoice-number-index';
import { isBalancingAdjustment } from './balancing-adjustment';
import { getKeyLabel, isReportCredit } from './record-keys';
import { isRedated, type SheetFacts } from './sheet-facts';

/** Numbers start again each financial year, so a typed invoice this far off is another one. */
const MAX_TYPED_INVOICE_GAP_DAYS = 180;
/** The books often date a payment by the day it cleared. */
const MAX_TYPED_PAYMENT_GAP_DAYS = 3;

type MoneyRecord = Pick<InvoiceInput, 'externalRef' | 'date'>;

/** Maps each of a file's invoices to the stored one that it repeats: by key, or else by number. */
export function pairInvoices(
  invoices: InvoiceInput[],
  storedInvoices: Invoice[],
  facts: SheetFacts,
): Map<InvoiceInput, Invoice> {
  return pairRecords(invoices, storedInvoices, {
    getIdentity: ({ number }) => normalizeInvoiceNumber(number),
    isCompatible: (_invoice, stored) => !stored.isVoid,
    maxTypedGapDays: MAX_TYPED_INVOICE_GAP_DAYS,
    facts,
  });
}

/** Maps each of a file's payments to the stored one that it repeats: by key, or else by amount. */
export function pairPayments(
  payments: PaymentInput[],
  storedPayments: Payment[],
  facts: SheetFacts,
): Map<PaymentInput, Payment> {
  return pairRecords(payments, storedPayments, {
    getIdentity: ({ amount, currency }) => `${currency} ${amount}`,
    // An outstanding report does not say whether its credit is a receipt or a credit note.
    isCompatible: (payment, stored) =>
      !isBalancingAdjustment(stored) && (payment.kind === stored.kind || [payment, stored].some(isReportCredit)),
    maxTypedGapDays: MAX_TYPED_PAYMENT_GAP_DAYS,
    facts,
  });
}

interface PairingRules<Input, Stored> {
  getIdentity: (record: Input) => string;
  isCompatible: (record: Input, stored: Stored) => boolean;
  maxTypedGapDays: number;
  facts: SheetFacts;
}

/** Without its key, a record repeats one typed at about its date, one that it redates, or one of another kind of file. */
function pairRecords<Input extends MoneyRecord, Stored extends Input>(
  records: Input[],
  storedRecords: Stored[],
  rules: PairingRules<Input, Stored>,
): Map<Input, Stored> {
  const fileRefs = new Set(records.map(({ externalRef }) => externalRef));
  const storedByRef = new Map(storedRecords.map((stored) => [stored.externalRef, stored]));
  const unpaired = new Set(storedRecords.filter(({ externalRef }) => !fileRefs.has(externalRef)));
  const candidatesByIdentity = groupBy([...unpaired], rules.getIdentity);

  function findRepeated(record: Input): Stored | undefined {
    const getGapDays = (stored: Stored): number => Math.abs(countDaysBetween(record.date, stored.date));
    const candidates = (candidatesByIdentity[rules.getIdentity(record)] ?? []).filter((stored) => {
      if (!unpaired.has(stored) || !rules.isCompatible(record, stored)) return false;
      if (stored.externalRef === null) return getGapDays(stored) <= rules.maxTypedGapDays;
      if (isRedated(stored.externalRef, record.externalRef, rules.facts)) return true;
      return stored.date === record.date && getKeyLabel(stored.externalRef) !== getKeyLabel(record.externalRef);
    });
    return minBy(candidates, getGapDays);
  }

  const pairs = new Map<Input, Stored>();
  for (const record of records) {
    const stored = storedByRef.get(record.externalRef) ?? findRepeated(record);
    if (!stored) continue;
    pairs.set(record, stored);
    unpaired.delete(stored);
  }
  return pairs;
}
