import { getCompanyPath, type DocumentPath } from '../storage/paths';

/** How far the company's latest import has come, counted in customers and their records. */
interface ImportProgress {
  importId: string;
  doneCount: number;
  totalCount: number;
}

export function getImportProgressPath(companyId: string): DocumentPath<ImportProgress> {
  return `${getCompanyPath(companyId)}/singletons/importProgress`;
}
