export * from './allocate-payments';
export * from './allocation-tracker';
export * from './invoice-number-index';
export * from './open-invoice-index';
export * from './record-order';
