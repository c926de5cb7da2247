import { maxBy, uniq } from 'es-toolkit';

// Both limits bound the index entries that one customer needs.
const MAX_TERM_LENGTH = 12;
const MAX_WORD_COUNT = 16;

/** Two names are the same name when this returns the same string for both. Lists sort by it. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

function splitWords(text: string): string[] {
  return normalizeName(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

function listPrefixes(word: string): string[] {
  const characters = Array.from(word).slice(0, MAX_TERM_LENGTH);
  return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
}

/** Returns the prefixes of each word of `name`, for an `array-contains` query. */
export function listSearchTerms(name: string): string[] {
  return uniq(splitWords(name).slice(0, MAX_WORD_COUNT).flatMap(listPrefixes));
}

/** Returns the most selective term of `searchText`, or null when it has no word. A query takes only one term. */
export function getSearchTerm(searchText: string): string | null {
  const longestWord = maxBy(splitWords(searchText), (word) => word.length);
  return listPrefixes(longestWord ?? '').at(-1) ?? null;
}

/** Returns whether every word of `searchText` starts a word of `name`. */
export function matchesSearchText(name: string, searchText: string): boolean {
  const nameWords = splitWords(name);
  return splitWords(searchText).every((searchWord) => nameWords.some((nameWord) => nameWord.startsWith(searchWord)));
}
