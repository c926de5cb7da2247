import { addDays, type Invoice } from '@chukta/core';

import { buildAccount, buildCustomer, buildInvoice, buildPayment } from './builders';

/** Builds a customer that paid an invoice of ₹1,000 a month from 2026-02-01, each with its entry of `daysLate`. */
export function buildPayingAccount(customerId: string, daysLate: number[], openInvoices: Partial<Invoice>[] = []) {
  const history = daysLate.map((dayCount, index) => {
    const id = `${customerId}-paid-${index}`;
    const date = addDays('2026-02-01', 30 * index);
    const invoiceRefs = [{ number: id, amount: null }];
    return {
      invoice: buildInvoice({ id, customerId, date }),
      payment: buildPayment({ id, customerId, date: addDays(date, dayCount), invoiceRefs }),
    };
  });
  return buildAccount({
    customer: buildCustomer({ id: customerId, name: customerId }),
    invoices: [
      ...history.map(({ invoice }) => invoice),
      ...openInvoices.map((fields, index) =>
        buildInvoice({ id: `${customerId}-open-${index}`, customerId, ...fields }),
      ),
    ],
    payments: history.map(({ payment }) => payment),
  });
}
