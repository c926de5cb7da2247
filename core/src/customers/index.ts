export * from './account-guards';
export * from './customer-list';
export * from './edit-contacts';
export * from './save-customer';
