export type { FailureEntry, ImportEntry, SongEntry } from './entries';
export { collectEntries } from './entries';
export * from './useImportPreview';
export * from './useImportReview';
export * from './useImportSources';
export * from './useImportStage';
