export * from './useLoadPlaylist';
export * from './usePlaylistActions';
export * from './usePlaylistEditor';
export * from './usePlaylists';
