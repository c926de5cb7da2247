export { importFiles } from './import-files';
export { previewImport } from './preview-import';
