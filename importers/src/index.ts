export * from './import-error';
export * from './import-result';
export * from './tally';
