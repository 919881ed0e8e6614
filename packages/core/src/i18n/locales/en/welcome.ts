export default {
  headline: 'Every word,\non <accent>every screen</accent>,\nfrom your phone.',
  tagline: 'Projector, stage monitor, stream and the phones in the pews. Free for churches.',
  getStarted: 'Get Started',
  signIn: 'Sign in',
  joinRoom: 'Join a room with an invite',
  serverAddress: 'Server address',
  sessionRevoked: 'You’ve been signed out. Your work is still on this device.',
  nameRoom: {
    title: 'Name your room',
    message: 'A room holds one setlist and the screens that show it. You can rename it later.',
    label: 'Room name',
    placeholder: 'Your service or your space',
    submit: 'Create room',
    settings: 'Settings',
    suggestions: {
      morning: 'Sunday AM',
      hall: 'Main hall',
      youth: 'Youth',
    },
  },
};
