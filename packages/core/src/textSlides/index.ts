export * from './useTextSlideEditor';
