/**
 * Returns a copy of JSON data that takes a fraction of its memory. In V8 a substring keeps the whole reply alive,
 * and an array that was built by appending has spare capacity.
 */
export function createCompactCopy<T>(value: T): T {
  return JSON.parse(JSON.stringify(value)) as T;
}
