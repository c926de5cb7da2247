export * from './addresses';
export * from './contact-list';
