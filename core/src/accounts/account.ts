import type { CalendarDate } from '../dates/calendar-date';
import type { Allocation } from '../entities/allocation';
import type { Contact } from '../entities/contact';
import type { Customer, CustomerInput } from '../entities/customer';
import type { CustomerScore } from '../entities/customer-score';
import type { Invoice, InvoiceInput } from '../entities/invoice';
import type { Payment, PaymentInput } from '../entities/payment';
import type { ExchangeRate } from '../entities/rates';

/** One customer with every record that its figures depend on, as stored. */
export interface Account {
  customer: Customer;
  contacts: Contact[];
  invoices: Invoice[];
  payments: Payment[];
  allocations: Allocation[];
}

/** An account after an edit: a new record has no derived fields yet, and a changed one has outdated ones. */
export interface AccountDraft {
  customer: CustomerInput & Partial<Customer>;
  contacts: Contact[];
  invoices: (InvoiceInput & Partial<Invoice>)[];
  payments: (PaymentInput & Partial<Payment>)[];
  allocations: Allocation[];
}

export interface ReconciledAccount extends Account {
  score: CustomerScore;
}

/** What an account's figures depend on besides its own records. */
export interface AccountContext {
  companyId: string;
  baseCurrency: string;
  defaultCreditDays: number;
  rates: ExchangeRate[];
  today: CalendarDate;
}
