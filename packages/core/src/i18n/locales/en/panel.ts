export default {
  errorTitle: 'Something went wrong',
  followerCount: '{{count, number}} following',
  sections: {
    live: 'Live',
    library: 'Library',
    playlists: 'Playlists',
    displays: 'Displays',
    styles: 'Styles',
    report: 'Report',
    rooms: 'Manage rooms',
    team: 'Team',
    settings: 'Settings',
  },
  connection: {
    connected: 'Connected',
    reconnecting: 'Reconnecting…',
    offline: 'You’re offline',
    pendingCount: '{{count, number}} waiting to be sent',
  },
  inactiveTab: {
    title: 'Open in another tab',
    message:
      'Versicle runs in one tab at a time, so that your changes stay in order. The screens stay as they are when you switch.',
    activate: 'Use this tab',
  },
  notFound: {
    title: 'Page not found',
    message: 'There’s nothing at this address',
    openLive: 'Go to Live',
  },
  crash: {
    message: 'Your songs are safe, and the screens are still showing the last slide.',
    reload: 'Reload Versicle',
  },
};
