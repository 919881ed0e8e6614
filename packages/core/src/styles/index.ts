export * from './styleOptions';
export * from './useColorForm';
export * from './usePreview';
export * from './useStyleEditor';
