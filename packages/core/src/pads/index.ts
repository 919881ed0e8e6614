export * from './padPlayback';
export * from './usePadControl';
