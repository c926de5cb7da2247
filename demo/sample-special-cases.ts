import { addDays, type CalendarDate, type SyncInvoice, type SyncPayment } from '@chukta/core';
import { kebabCase } from 'es-toolkit';

export const EXPORT_INVOICE_NUMBER = 'EXP-12';
const EXPORT_CUSTOMER = 'Coral Coast Trading LLC';
const NEW_CUSTOMER = 'Tamarind Co-working Spaces';

interface SpecialCases {
  customerNames: string[];
  invoices: SyncInvoice[];
  payments: SyncPayment[];
}

/** Returns an overdue invoice in dollars, and a customer without enough history whose advance matches no invoice. */
export function createSpecialCases(today: CalendarDate): SpecialCases {
  function createInvoice(number: string, customerName: string, daysAgo: number, amount: number): SyncInvoice {
    const date = addDays(today, -daysAgo);
    return {
      externalRef: number,
      customerRef: kebabCase(customerName),
      number,
      date,
      dueDate: addDays(date, 30),
      amount,
    };
  }

  function createPayment(reference: string, daysAgo: number, amount: number): SyncPayment {
    const date = addDays(today, -daysAgo);
    return { externalRef: `RCT-${reference}`, customerRef: kebabCase(NEW_CUSTOMER), date, amount, reference };
  }

  return {
    customerNames: [EXPORT_CUSTOMER, NEW_CUSTOMER],
    invoices: [
      { ...createInvoice(EXPORT_INVOICE_NUMBER, EXPORT_CUSTOMER, 47, 2400), currency: 'USD', amountBase: 201_600 },
      createInvoice('CS-208', NEW_CUSTOMER, 58, 36_400),
    ],
    payments: [createPayment('NEFT 604417 for CS-208', 31, 36_400), createPayment('UPI 418820', 2, 25_000)],
  };
}
