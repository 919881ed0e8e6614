export * from './useSongExport';
