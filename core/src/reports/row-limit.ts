import { DomainError } from '../errors';

/** Keeps a response well below the 32 MB that a function may return. */
export const MAX_EXPORT_ROW_COUNT = 50_000;

export function assertExportable(rowCount: number): void {
  if (rowCount > MAX_EXPORT_ROW_COUNT) {
    throw new DomainError('export-too-large', `rowCount ${rowCount} exceeds ${MAX_EXPORT_ROW_COUNT}`);
  }
}
