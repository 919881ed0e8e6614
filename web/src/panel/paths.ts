/** Pages that several features link to. The `/app` prefix keeps them apart from the API's routes. */
export const paths = {
  live: '/',
  library: '/app/library',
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
} as const;
