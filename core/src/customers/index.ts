export * from './save-customer';
