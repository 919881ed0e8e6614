export * from './styleOptions';
export * from './useCustomColor';
export * from './useMediaBackground';
export * from './usePreview';
export * from './useStyleEditor';
