import { MAX_LISTED_REJECTION_COUNT } from '../entities/connector';
import type { RejectedRecord } from './message';
import type { ValidatedRecords } from './validate-records';

/**
 * Returns the rejections to list after a batch, newest first. One leaves the list when its record arrives again;
 * one without an `externalRef`, when any valid record of its collection does.
 */
export function mergeRejections(listed: RejectedRecord[], { records, rejected }: ValidatedRecords): RejectedRecord[] {
  const unresolved = listed.filter(
    ({ collection, externalRef }) =>
      !records[collection].some((record) => externalRef === null || record.externalRef === externalRef) &&
      !rejected.some((rejection) => rejection.collection === collection && rejection.externalRef === externalRef),
  );
  return [...rejected, ...unresolved].slice(0, MAX_LISTED_REJECTION_COUNT);
}
