import { ImportError } from '../import-error';
import type { TallyDocument } from './parsing/document';
import { getNameKey, type TallyCompany } from './parsing/masters';

export function describeCompanies(companies: TallyCompany[]): string {
  return companies.map(({ name, number }) => (number ? `"${name}" (${number})` : `"${name}"`)).join(', ');
}

/** Returns the listed company with `nameOrNumber`, or without it the one that the document's rows belong to. */
export function selectTallyCompany(document: TallyDocument, nameOrNumber?: string): TallyCompany | undefined {
  const { companies } = document;
  const candidates =
    nameOrNumber === undefined
      ? listOwningCompanies(document)
      : companies.filter(
          ({ name, number }) => getNameKey(name) === getNameKey(nameOrNumber) || number === nameOrNumber,
        );

  if (nameOrNumber !== undefined && candidates.length === 0) {
    const message = `The files list no Tally company "${nameOrNumber}". They list ${describeCompanies(companies) || 'none'}.`;
    throw new ImportError('company-not-listed', message);
  }
  if (candidates.length > 1) {
    const message = `The files fit several Tally companies: ${describeCompanies(candidates)}.`;
    throw new ImportError('company-ambiguous', message);
  }
  return candidates[0];
}

/** A row's GUID starts with its company's. */
function listOwningCompanies({ companies, ledgers, vouchers }: TallyDocument): TallyCompany[] {
  if (companies.length === 1) return companies;
  const rows = [...ledgers, ...vouchers];
  return companies.filter(({ guid }) => guid && rows.some((row) => row.guid?.startsWith(guid)));
}
