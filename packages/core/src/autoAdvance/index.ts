export * from './useAutoAdvance';
