export { DisplayApiError } from './displayApi';
export * from './displayClient';
export * from './liveFeed';
export * from './useDisplayState';
