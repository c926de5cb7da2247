import type { Activity } from '../entities/activity';
import type { Allocation } from '../entities/allocation';
import type { BankDetail } from '../entities/bank-detail';
import type { Company } from '../entities/company';
import type { Connector } from '../entities/connector';
import type { Contact } from '../entities/contact';
import type { Customer } from '../entities/customer';
import type { CustomerScore } from '../entities/customer-score';
import type { FollowupStep } from '../entities/followup-step';
import type { Invoice } from '../entities/invoice';
import type { LedgerEntry } from '../entities/ledger-entry';
import type { Membership } from '../entities/membership';
import type { Note } from '../entities/note';
import type { Payment } from '../entities/payment';
import type { RateTable } from '../entities/rates';
import type { Reminder } from '../entities/reminder';
import type { Settings } from '../entities/settings';
import type { Summary } from '../entities/summary';
import type { Template } from '../entities/template';
import type { User } from '../entities/user';

/** A Firestore path. `documentType` exists only for the compiler, which infers a read's result from it. */
export type DocumentPath<T> = string & { readonly documentType?: T };
export type CollectionPath<T> = string & { readonly documentType?: T[] };

export interface CompanyCollections {
  customers: Customer;
  contacts: Contact;
  invoices: Invoice;
  payments: Payment;
  allocations: Allocation;
  ledgerEntries: LedgerEntry;
  customerScores: CustomerScore;
  reminders: Reminder;
  notes: Note;
  followupSteps: FollowupStep;
  templates: Template;
}

export interface CompanySingletons {
  activity: Activity;
  /** Absent until the Owner enters bank details. */
  bankDetail: BankDetail;
  connector: Connector;
  settings: Settings;
  rates: RateTable;
  summary: Summary;
}

export const USERS_PATH: CollectionPath<User> = 'users';
export const COMPANIES_PATH: CollectionPath<Company> = 'companies';
export const MEMBERSHIPS_PATH: CollectionPath<Membership> = 'memberships';

export function getUserPath(userId: string): DocumentPath<User> {
  return `${USERS_PATH}/${userId}`;
}

export function getMembershipId(companyId: string, userId: string): string {
  return `${companyId}_${userId}`;
}

export function getMembershipPath(companyId: string, userId: string): DocumentPath<Membership> {
  return `${MEMBERSHIPS_PATH}/${getMembershipId(companyId, userId)}`;
}

export function getCompanyPath(companyId: string): DocumentPath<Company> {
  return `${COMPANIES_PATH}/${companyId}`;
}

export function getCollectionPath<Name extends keyof CompanyCollections>(
  companyId: string,
  name: Name,
): CollectionPath<CompanyCollections[Name]> {
  return `${getCompanyPath(companyId)}/${name}`;
}

export function getDocumentPath<Name extends keyof CompanyCollections>(
  companyId: string,
  name: Name,
  id: string,
): DocumentPath<CompanyCollections[Name]> {
  return `${getCompanyPath(companyId)}/${name}/${id}`;
}

export function getSingletonPath<Name extends keyof CompanySingletons>(
  companyId: string,
  name: Name,
): DocumentPath<CompanySingletons[Name]> {
  return `${getCompanyPath(companyId)}/singletons/${name}`;
}
