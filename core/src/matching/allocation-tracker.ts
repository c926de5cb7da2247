import { getLaterDate } from '../dates/calendar-date';
import { getAllocationId, type Allocation } from '../entities/allocation';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import { prorateAmount, type Amount } from '../money/amounts';

type AllocationCause = Pick<Allocation, 'method' | 'rule' | 'isLocked'>;
type AllocationAmounts = Record<'amount' | 'invoiceAmount' | 'invoiceAmountBase', Amount>;
type Balances = Pick<Invoice, 'balance' | 'balanceBase'>;

/** Returns the invoice's balances before any allocation. */
export function getInitialBalances(invoice: Pick<Invoice, 'amount' | 'amountBase' | 'isVoid'>): Balances {
  if (invoice.isVoid) return { balance: 0, balanceBase: invoice.amountBase === null ? null : 0 };
  return { balance: invoice.amount, balanceBase: invoice.amountBase };
}

/** Returns the amount of `currency` that would settle `invoice`; 0 when that currency cannot settle it. */
export function getPayableAmount(
  invoice: Balances & Pick<Invoice, 'currency'>,
  currency: string,
  baseCurrency: string,
): Amount {
  if (currency === invoice.currency) return invoice.balance;
  return currency === baseCurrency && invoice.balance > 0 ? (invoice.balanceBase ?? 0) : 0;
}

/** Collects one customer's allocations, and keeps each within what its payment and its invoice have left. */
export class AllocationTracker {
  private readonly allocationsById = new Map<string, Allocation>();
  private readonly balancesByInvoiceId = new Map<string, Balances>();
  private readonly remaindersByPaymentId = new Map<string, Amount>();

  constructor(readonly baseCurrency: string) {}

  listAllocations(): Allocation[] {
    return [...this.allocationsById.values()];
  }

  getRemainder(payment: Payment): Amount {
    return this.remaindersByPaymentId.get(payment.id) ?? payment.amount;
  }

  getPayableAmount(invoice: Invoice, currency: string): Amount {
    const { balance, balanceBase } = this.getBalances(invoice);
    return getPayableAmount({ balance, balanceBase, currency: invoice.currency }, currency, this.baseCurrency);
  }

  /** Allocates as much as fits, up to `limit`, and returns that amount in the payment's currency. */
  allocateAmount(payment: Payment, invoice: Invoice, cause: AllocationCause, limit: Amount = Infinity): Amount {
    const amount = Math.min(limit, this.getRemainder(payment), this.getPayableAmount(invoice, payment.currency));
    if (amount === 0) return 0;

    const { balance, balanceBase } = this.getBalances(invoice);
    const isSameCurrency = payment.currency === invoice.currency;
    const invoiceAmount = isSameCurrency ? amount : convertFromBase(amount, balance, balanceBase ?? 0);
    const invoiceAmountBase = isSameCurrency ? prorateAmount(balanceBase ?? 0, amount, balance) : amount;
    this.addAllocation(payment, invoice, cause, { amount, invoiceAmount, invoiceAmountBase });
    return amount;
  }

  /**
   * Repeats a stored allocation, shrunk to what fits. One that fits at an unchanged rate keeps its converted amounts,
   * because their rounding depends on the order of an invoice's allocations.
   */
  restoreAllocation(payment: Payment, invoice: Invoice, allocation: Allocation): void {
    const { amount, invoiceAmount, invoiceRate } = allocation;
    const invoiceAmountBase = allocation.invoiceAmountBase ?? 0;
    const { balance, balanceBase } = this.getBalances(invoice);
    const amountsByCurrency = { [invoice.currency]: invoiceAmount, [this.baseCurrency]: invoiceAmountBase };
    const isUnchanged =
      invoiceRate !== null && invoiceRate === this.getRate(invoice) && amountsByCurrency[payment.currency] === amount;
    const doesFit =
      amount <= this.getRemainder(payment) && invoiceAmount <= balance && invoiceAmountBase <= (balanceBase ?? 0);

    if (isUnchanged && doesFit) {
      this.addAllocation(payment, invoice, allocation, { amount, invoiceAmount, invoiceAmountBase });
    } else {
      this.allocateAmount(payment, invoice, allocation, amount);
    }
  }

  private addAllocation(payment: Payment, invoice: Invoice, cause: AllocationCause, amounts: AllocationAmounts): void {
    const { amount, invoiceAmount, invoiceAmountBase } = amounts;
    const { balance, balanceBase } = this.getBalances(invoice);
    this.remaindersByPaymentId.set(payment.id, this.getRemainder(payment) - amount);
    this.balancesByInvoiceId.set(invoice.id, {
      balance: balance - invoiceAmount,
      balanceBase: balanceBase === null ? null : balanceBase - invoiceAmountBase,
    });

    const id = getAllocationId(payment.id, invoice.id);
    const earlier = this.allocationsById.get(id);
    const { method, rule, isLocked } = earlier ?? cause;
    this.allocationsById.set(id, {
      id,
      customerId: invoice.customerId,
      paymentId: payment.id,
      invoiceId: invoice.id,
      invoiceNumber: invoice.number,
      amount: (earlier?.amount ?? 0) + amount,
      invoiceAmount: (earlier?.invoiceAmount ?? 0) + invoiceAmount,
      invoiceAmountBase: balanceBase === null ? null : (earlier?.invoiceAmountBase ?? 0) + invoiceAmountBase,
      invoiceRate: this.getRate(invoice),
      date: getLaterDate(payment.date, invoice.date),
      method,
      rule,
      isLocked,
    });
  }

  private getRate({ currency, amount, amountBase }: Invoice): number | null {
    return currency === this.baseCurrency || amountBase === null ? null : amountBase / amount;
  }

  private getBalances(invoice: Invoice): Balances {
    return this.balancesByInvoiceId.get(invoice.id) ?? getInitialBalances(invoice);
  }
}

/** Converts `amountBase` at the invoice's rate. Rounding never lets a part payment settle the whole `balance`. */
function convertFromBase(amountBase: Amount, balance: Amount, balanceBase: Amount): Amount {
  return amountBase === balanceBase ? balance : Math.min(balance - 1, prorateAmount(balance, amountBase, balanceBase));
}
