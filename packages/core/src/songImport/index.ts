export { collectEntries, type SongEntry } from './entries';
export * from './useImportPreview';
export * from './useImportReview';
export * from './useImportSources';
export * from './useImportStage';
