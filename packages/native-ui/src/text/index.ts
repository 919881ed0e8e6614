export * from './fontFamilies';
export * from './Text';
