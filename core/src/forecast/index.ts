export * from './forecast-cash-flow';
