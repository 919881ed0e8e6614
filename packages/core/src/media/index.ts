export * from './posterPosition';
export * from './useMediaEditor';
export * from './useMediaLibrary';
export * from './useMediaPlayback';
export * from './useMediaUri';
export * from './useUploadStatus';
export * from './useVideoSound';
