export * from './paths';
export * from './query';
