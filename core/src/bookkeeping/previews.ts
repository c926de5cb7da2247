import type { AccountContext } from '../accounts/account';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import { prorateAmount } from '../money/amounts';
import { convertToBase } from '../money/conversion';
import { toInvoiceInput, type InvoiceFields } from './edit-invoices';
import { toPaymentInput, type PaymentFields } from './edit-payments';

// A preview shows a record while its command waits in the outbox. It keeps what was allocated and runs no matching.

export function previewInvoice(
  fields: InvoiceFields & { customerName: string },
  stored: Invoice | undefined,
  context: AccountContext,
): Invoice {
  const input = toInvoiceInput(fields, stored);
  const amountBase = convertToBase(input, context.baseCurrency, context.rates);
  const balance = Math.max(0, input.amount - (stored ? stored.amount - stored.balance : 0));
  return {
    status: 'Open',
    paidDate: null,
    ...stored,
    ...input,
    companyId: context.companyId,
    customerName: fields.customerName,
    amountBase,
    balance,
    balanceBase: amountBase === null ? null : prorateAmount(amountBase, balance, input.amount),
    isOpen: balance > 0,
  };
}

export function previewPayment(
  fields: PaymentFields & { customerName: string },
  stored: Payment | undefined,
  context: AccountContext,
): Payment {
  const input = toPaymentInput(fields, stored);
  const unallocated = Math.max(0, input.amount - (stored ? stored.amount - stored.unallocated : 0));
  return {
    ...input,
    companyId: context.companyId,
    customerName: fields.customerName,
    matchMode: stored?.matchMode ?? 'Auto',
    amountBase: convertToBase(input, context.baseCurrency, context.rates),
    unallocated,
    // An edited payment stays in the list that holds it until the server has matched it.
    isUnmatched: stored?.isUnmatched ?? true,
  };
}
