export * from './posterPosition';
export * from './useMediaEditor';
export * from './useMediaLibrary';
export * from './useMediaUri';
export * from './useUploadQueue';
export * from './useUploadStatus';
export * from './useVideoSound';
