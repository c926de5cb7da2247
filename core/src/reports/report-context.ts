import type { AccountContext } from '../accounts/account';
import type { DocumentReader } from '../storage/query';

/** Returns the result kept under `key`, or else runs `computeResult`. Keys and results must be plain JSON. */
export type ReportCache = <T>(key: unknown[], computeResult: () => Promise<T>) => Promise<T>;

export interface ReportContext extends Omit<AccountContext, 'defaultCreditDays'> {
  reader: DocumentReader;
  timezone: string;
  /** Only for results that depend on nothing but the accounts, the ledger and `today`. */
  readCached: ReportCache;
}
