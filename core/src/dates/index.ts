export * from './calendar-date';
export * from './date-locales';
export * from './time-zone';
