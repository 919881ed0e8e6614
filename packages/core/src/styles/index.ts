export * from './styleOptions';
export * from './useCustomColor';
export * from './usePreview';
export * from './useStyleEditor';
