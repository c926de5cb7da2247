import { expect, it } from 'vitest';

import { applyEdit, buildInvoiceFields, buildPaymentFields } from '@/test/support/account-edits';
import { buildAccount, buildInvoice, buildPayment, getBalancesById } from '@/test/support/builders';

import { planSaveInvoice, planVoidInvoice } from './edit-invoices';
import { planRemovePayment, planSavePayment } from './edit-payments';

const twoInvoices = [buildInvoice(), buildInvoice({ id: 'INV-2', date: '2026-12-10' })];
const importedAccount = buildAccount({
  invoices: [buildInvoice({ statedBalance: { amount: 400_00, date: '2027-01-01', sameDayPaymentIds: [] } })],
});

it('refuses a number that repeats in another letter case', () => {
  const fields = buildInvoiceFields({ invoiceId: 'new', number: 'inv-1' });

  expect(() => applyEdit(buildAccount({ invoices: twoInvoices }), planSaveInvoice, fields)).toThrow(
    'already has number inv-1',
  );
});

it('frees the number of a void invoice', () => {
  const account = buildAccount({ invoices: [buildInvoice({ isVoid: true })] });

  const result = applyEdit(account, planSaveInvoice, buildInvoiceFields({ invoiceId: 'new' }));

  expect(getBalancesById(result)).toEqual({ 'INV-1': 0, new: 1000_00 });
});

it('refuses to edit a void invoice', () => {
  const account = buildAccount({ invoices: [buildInvoice({ isVoid: true })] });

  expect(() => applyEdit(account, planSaveInvoice, buildInvoiceFields())).toThrow('invoice INV-1 is void');
});

it('passes a void invoice’s payment on to the next invoice', () => {
  const account = buildAccount({ invoices: twoInvoices, payments: [buildPayment()] });

  expect(applyEdit(account, planVoidInvoice, { invoiceId: 'INV-1' }).allocations).toMatchObject([
    { invoiceId: 'INV-2' },
  ]);
});

it('settles the invoice that a payment was recorded for', () => {
  const result = applyEdit(
    buildAccount({ invoices: twoInvoices }),
    planSavePayment,
    buildPaymentFields({ invoiceNumber: 'INV-2' }),
  );

  expect(getBalancesById(result)).toEqual({ 'INV-1': 1000_00, 'INV-2': 0 });
});

it('does not restore a deleted payment through a late edit', () => {
  expect(() => applyEdit(buildAccount(), planSavePayment, buildPaymentFields({ isEdit: true }))).toThrow(
    'has no payment',
  );
});

it('adds an increase of an imported invoice to what is owed', () => {
  const result = applyEdit(importedAccount, planSaveInvoice, buildInvoiceFields({ amount: 1100_00 }));

  expect(result.customer.balance).toBe(500_00);
});

it('refuses to delete the adjustment that an import derived', () => {
  const paymentId = importedAccount.payments[0]!.id;

  expect(() => applyEdit(importedAccount, planRemovePayment, { paymentId })).toThrow('is derived');
});
