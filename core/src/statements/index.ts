export * from './dues';
export * from './promise-offer';
export * from './read-statement';
export * from './statement-ledger';
