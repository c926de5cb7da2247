export * from './disputes';
export * from './notes';
export * from './promises';
export * from './remind-many';
export * from './timeline';
export * from './worklist';
