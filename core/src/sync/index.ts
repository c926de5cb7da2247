export * from './message';
export * from './pack-groups';
export * from './records';
export * from './rejections';
export * from './split-batches';
export * from './successions';
export * from './to-account-changes';
export * from './validate-records';
