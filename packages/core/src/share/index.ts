export * from './useShare';
