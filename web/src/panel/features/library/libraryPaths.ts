import type { ItemKind } from '@versicle/core/setlist';
import { paths } from '../../paths';

export const segmentPaths = {
  songs: paths.library,
  media: `${paths.library}/media`,
  timers: `${paths.library}/timers`,
};

const directoriesByKind = { song: 'songs', text: 'text', media: 'media', timer: 'timers' };

/** Returns the path of a library record's editor. Without `id`, the editor creates a record. */
export function getEditorPath(kind: ItemKind, id = 'new'): string {
  return `${paths.library}/${directoriesByKind[kind]}/${id}`;
}

export function getPlaylistPath(playlistId: string): string {
  return `${paths.playlists}/${playlistId}`;
}
