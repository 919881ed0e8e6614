import type { ItemKind } from '@versicle/core/setlist';

/** The panel's pages. The `/app` prefix keeps them apart from the API's routes. */
export const paths = {
  live: '/',
  library: '/app/library',
  media: '/app/library/media',
  timers: '/app/library/timers',
  playlists: '/app/playlists',
  import: '/app/import',
  displays: '/app/displays',
  share: '/app/displays/share',
  captions: '/app/displays/captions',
  styles: '/app/styles',
  report: '/app/report',
  rooms: '/app/rooms',
  team: '/app/team',
  settings: '/app/settings',
  unsentChanges: '/app/settings/unsent-changes',
  signIn: '/app/sign-in',
  forgotPassword: '/app/forgot-password',
  // The server links to these three, from mail, invitations and the QR code of a display.
  resetPassword: '/app/reset-password',
  join: '/app/join',
  pair: '/app/pair',
} as const;

const directoriesByKind = { song: 'songs', text: 'text', media: 'media', timer: 'timers' };

/** Returns the path of a library record's editor. Without `id`, the editor creates a record. */
export function getEditorPath(kind: ItemKind, id = 'new'): string {
  return `${paths.library}/${directoriesByKind[kind]}/${id}`;
}

export function getPlaylistPath(playlistId: string): string {
  return `${paths.playlists}/${playlistId}`;
}
