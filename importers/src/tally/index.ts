export { createEmptyTallyHistory, keepTallyMasters, tallyHistorySchema } from './history';
export { parseTallyDocument } from './parsing/document';
export * from './read-files';
export { selectTallyCompany } from './select-company';
