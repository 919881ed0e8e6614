export * from './recordEditor';
export * from './selectors';
export * from './useDeleteContent';
export * from './useItemPicker';
export * from './useMatchDescription';
export * from './useSongActions';
export * from './useSongSearch';
