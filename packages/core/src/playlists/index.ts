export * from './useLoadPlaylist';
export * from './usePlaylistEditor';
export * from './usePlaylists';
