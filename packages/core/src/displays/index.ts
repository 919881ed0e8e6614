export * from './useBrowserLinkForm';
export * from './useDisplayActions';
export * from './useDisplayList';
export * from './usePairingForm';
export * from './usePublicUrl';
export * from './useRenameDisplayForm';
export * from './useShareLink';
