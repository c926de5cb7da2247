import { maxBy, range } from 'es-toolkit';

import { listValues, MAX_TITLE_ROW_COUNT, type SheetRow } from './cells';
import { countKnownHeaders, isKnownHeader, normalizeHeader } from './column-names';
import { isDateLike } from './dates';

export interface Table {
  /** The text of the rows above the header. */
  title: string;
  headers: string[];
  rows: SheetRow[];
}

/** Finds the header among a sheet's first rows. Returns null when no row can be one. */
export function findTable(rows: SheetRow[]): Table | null {
  const candidates = range(Math.min(rows.length, MAX_TITLE_ROW_COUNT)).map((index) => readHeader(rows, index));
  const recognized = candidates.filter(({ headers }) => countKnownHeaders(headers) > 1);
  const header =
    maxBy(recognized, ({ headers }) => countKnownHeaders(headers)) ??
    maxBy(
      candidates.filter(({ headers }) => isLabelRow(headers)),
      ({ headers }) => headers.filter(Boolean).length,
    );
  if (!header) return null;

  const title = rows.slice(0, header.startIndex).flatMap(listValues).join(' ');
  return { title, headers: header.headers, rows: rows.slice(header.endIndex) };
}

/** Joins the next row where it completes a header, as `Amount` does under `Pending`. */
function readHeader(rows: SheetRow[], startIndex: number): { headers: string[]; startIndex: number; endIndex: number } {
  const [upper = [], lower = []] = rows.slice(startIndex, startIndex + 2).map(({ cells }) => cells.map(String));
  const joined = range(Math.max(upper.length, lower.length)).map((index) =>
    `${upper[index] ?? ''} ${lower[index] ?? ''}`.trim(),
  );
  const hasSecondRow =
    isLabelRow(upper) &&
    joined.some((text, index) => upper[index] && lower[index] && isKnownHeader(text) && /\p{L}/u.test(lower[index]));
  if (!hasSecondRow) return { headers: upper, startIndex, endIndex: startIndex + 1 };

  const headers = joined.map((text, index) => [text, upper[index] ?? ''].find(isKnownHeader) ?? text);
  return { headers, startIndex, endIndex: startIndex + 2 };
}

function isLabelRow(texts: string[]): boolean {
  const labels = texts.filter(Boolean);
  return labels.length > 1 && labels.every((label) => /\p{L}/u.test(label) && !isDateLike(label));
}

/** Returns the indexes of the columns that have one of `names`, in the order of `names`. */
export function findColumns({ headers }: Table, names: string[]): number[] {
  const normalizedHeaders = headers.map(normalizeHeader);
  return names.map((name) => normalizedHeaders.indexOf(normalizeHeader(name))).filter((index) => index >= 0);
}

export function isColumnEmpty({ rows }: Table, columnIndex: number): boolean {
  return rows.every(({ cells }) => (cells[columnIndex] ?? '') === '');
}
