export * from './notification-paths';
export * from './notification-rules';
export * from './push-content';
export * from './synced-receipts';
