export * from './default-documents';
export * from './holds';
export * from './load-followups';
export * from './plan-reminders';
export * from './preview';
export * from './run-time';
export * from './steps';
