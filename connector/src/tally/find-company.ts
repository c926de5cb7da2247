import type { CalendarDate } from '@chukta/core';
import type { TallyCompany } from '@chukta/importers';

import { SourceError } from '../connector-error';
import type { TallySource } from '../state/pairings';

export type OpenCompany = TallyCompany & { booksFrom: CalendarDate };

/** Returns the source for the user's choice of `company` among `openCompanies`. */
export function createTallySource(company: TallyCompany, openCompanies: TallyCompany[], port: number): TallySource {
  const { name, guid, number } = company;
  return { kind: 'Tally', port, name, guid, number, latestBooksFrom: getLatestBooksFrom(openCompanies, guid) };
}

/** A rename keeps the company's number, and a backup restored under a new number keeps its name. */
export function findCompany(openCompanies: TallyCompany[], source: TallySource): OpenCompany {
  // A sister company that began as a copy has the same GUID too, so only the user can say which books continue.
  if (getLatestBooksFrom(openCompanies, source.guid) > source.latestBooksFrom) {
    const message = `Tally has newer books than "${source.name}". Press Change, and choose the books that you now work in.`;
    throw new SourceError('company-split', message);
  }
  const candidates = openCompanies.filter(({ guid }) => guid === source.guid);
  const company =
    candidates.find(({ number }) => number === source.number) ?? candidates.find(({ name }) => name === source.name);
  if (!company?.booksFrom) throw createClosedCompanyError(source.name);
  return { ...company, booksFrom: company.booksFrom };
}

export function createClosedCompanyError(name: string): SourceError {
  return new SourceError('company-not-open', `Open "${name}" in Tally. Syncing then continues by itself.`);
}

function getLatestBooksFrom(companies: TallyCompany[], guid: string): string {
  const dates = companies.filter((company) => company.guid === guid).map(({ booksFrom }) => booksFrom ?? '');
  return dates.sort().at(-1) ?? '';
}
