export { createIntegerTextSchema } from './mediaForm';
export * from './useMediaEditor';
export * from './useMediaLibrary';
export * from './useMediaPlayback';
export * from './useMediaSource';
export * from './useUploadStatus';
export * from './useVideoSound';
