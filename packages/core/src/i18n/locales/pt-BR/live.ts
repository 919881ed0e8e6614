import type english from '../en/live';

export default {
  tabs: {
    Live: 'Ao vivo',
    Setlist: 'Roteiro',
    Library: 'Biblioteca',
    Displays: 'Telas',
    More: 'Mais',
  },
} satisfies typeof english;
