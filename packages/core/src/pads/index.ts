export * from './usePadControl';
export * from './usePadPlayback';
