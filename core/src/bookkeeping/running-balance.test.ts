import { pickBy } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildAccount, buildContext, buildCustomer, buildInvoice, buildPayment } from '@/test/support/builders';

import type { AccountDraft } from '../accounts/account';
import type { ExchangeRate } from '../entities/rates';
import { createInvoiceEntry, createPaymentEntry } from './record-entries';
import { attachRunningBalances } from './running-balance';

/** Returns the non-zero balances after each line, newest first. */
function listBalances(draft: Partial<AccountDraft>, rates: ExchangeRate[] = []) {
  const context = buildContext({ rates });
  const account = buildAccount(draft, context);
  const entries = [
    ...account.invoices.map((invoice) => createInvoiceEntry(invoice, context)),
    ...account.payments.map((payment) => createPaymentEntry(payment, context)),
  ];
  return attachRunningBalances({ ...account, entries }, context).map(({ balances }) => pickBy(balances, Boolean));
}

const dollarInvoice = buildInvoice({ currency: 'USD', amount: 100_00 });

it('puts a payment after the invoice of the same day', () => {
  const draft = { invoices: [buildInvoice()], payments: [buildPayment({ date: '2026-12-01', amount: 400_00 })] };

  expect(listBalances(draft)).toEqual([{ INR: 600_00 }, { INR: 1000_00 }]);
});

it('ends a synced customer’s ledger at the balance in the books', () => {
  const draft = { customer: buildCustomer({ source: 'Sync', closingBalance: 1500_00 }), invoices: [buildInvoice()] };

  expect(listBalances(draft)).toEqual([{ INR: 1500_00 }]);
});

it('keeps an unconverted amount apart', () => {
  const draft = { invoices: [dollarInvoice, buildInvoice({ id: 'INV-2', date: '2026-12-10' })] };

  expect(listBalances(draft)).toEqual([{ INR: 1000_00, USD: 100_00 }, { USD: 100_00 }]);
});

it('leaves no exchange difference when an invoice is paid at another rate', () => {
  const draft = { invoices: [dollarInvoice], payments: [buildPayment({ currency: 'USD', amount: 100_00 })] };
  const rates = [
    { currency: 'USD', date: '2026-12-01', rate: 83 },
    { currency: 'USD', date: '2027-01-05', rate: 82 },
  ];

  expect(listBalances(draft, rates)).toEqual([{}, { INR: 8300_00 }]);
});
