/** A C that closes into a tick, for a 48 × 48 view box and a round stroke of width 4. */
export const MARK_PATH = 'M28.1 12.7A12 12 0 1 0 35.7 26.5M19.5 23.5l4.5 4.5L36 15.5';
