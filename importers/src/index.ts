export * from './balancing-adjustments';
export * from './import-error';
export * from './import-history';
export * from './import-result';
export * from './read-files';
export { getCustomerRef as getSheetCustomerRef } from './sheets/entry';
export * from './tally';
