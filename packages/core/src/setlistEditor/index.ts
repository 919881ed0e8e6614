export * from './itemList';
export * from './liveEntry';
export * from './useEntrySummary';
export * from './useItemOptions';
export * from './useSetlist';
export * from './useShowSongMatch';
