export * from './compose-message';
export * from './recipients';
export * from './template';
export * from './weekly-cap';
