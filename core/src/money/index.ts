export * from './amounts';
export * from './conversion';
export * from './format';
export * from './format-list';
