import { uniq } from 'es-toolkit';

// Both limits bound the index entries that one customer needs.
const MAX_TERM_LENGTH = 24;
const MAX_WORD_COUNT = 12;

/** Two names are the same name when this returns the same string for both. Lists sort by it. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

function splitWords(text: string): string[] {
  return normalizeName(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

function listPrefixes(words: string[]): string[] {
  const characters = Array.from(words.join(' ')).slice(0, MAX_TERM_LENGTH);
  return characters.map((_character, index) =>
    characters
      .slice(0, index + 1)
      .join('')
      .trim(),
  );
}

/** Returns every prefix of `name` from each of its words on, for an `array-contains` query. */
export function listSearchTerms(name: string): string[] {
  const words = splitWords(name).slice(0, MAX_WORD_COUNT);
  return uniq(words.flatMap((_word, index) => listPrefixes(words.slice(index))));
}

/** Returns the term to query for `searchText`, or null when it has no word. */
export function getSearchTerm(searchText: string): string | null {
  return listPrefixes(splitWords(searchText)).at(-1) ?? null;
}

/** Gives the result of that query for a name that is already loaded. */
export function matchesSearchText(name: string, searchText: string): boolean {
  const term = getSearchTerm(searchText);
  return term === null || listSearchTerms(name).includes(term);
}
