export * from './useTimerControl';
export * from './useTimerEditor';
export * from './useTimerLibrary';
