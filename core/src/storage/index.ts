export * from './paths';
export * from './queries';
export * from './query';
