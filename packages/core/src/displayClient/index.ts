export { DisplayApiError } from './displayApi';
export * from './displayClient';
export type { DisplayStorage } from './displaySession';
export * from './liveFeed';
export * from './useDisplayState';
