export * from './membership-queries';
export * from './paths';
export * from './queries';
export * from './query';
