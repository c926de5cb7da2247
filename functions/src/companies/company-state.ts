import {
  DomainError,
  getCompanyPath,
  getDateInTimeZone,
  getSingletonPath,
  type CalendarDate,
  type Company,
  type Settings,
  type Summary,
} from '@chukta/core';

import type { Reader, Transaction } from '../runtime/database';

export interface CompanyState {
  company: Company;
  settings: Settings;
  /** The date in the company's time zone. */
  today: CalendarDate;
}

/** Reads the summary first in a transaction, which orders the transaction among the company's writers. */
export async function lockCompany(transaction: Transaction, companyId: string): Promise<Summary> {
  const summary = await transaction.getDocument(getSingletonPath(companyId, 'summary'));
  if (!summary) throw new DomainError('company-not-found', `company ${companyId} has no summary`);
  return summary;
}

export async function readCompanyState(reader: Reader, companyId: string, now: Date): Promise<CompanyState> {
  const [company, settings] = await Promise.all([
    reader.getDocument(getCompanyPath(companyId)),
    reader.getDocument(getSingletonPath(companyId, 'settings')),
  ]);
  if (!company || !settings) throw new DomainError('company-not-found', `company ${companyId} does not exist`);
  return { company, settings, today: getDateInTimeZone(now, settings.timezone) };
}
