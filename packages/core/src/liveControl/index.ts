export * from './useConnectionBanner';
export * from './useEntryDetails';
export * from './useSlideCard';
export * from './useSlideControls';
export * from './useStageMessage';
export * from './useViewedEntry';
export * from './useWakeLock';
