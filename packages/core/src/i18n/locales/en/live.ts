export default {
  tabs: {
    Live: 'Live',
    Setlist: 'Setlist',
    Library: 'Library',
    Displays: 'Displays',
    More: 'More',
  },
};
