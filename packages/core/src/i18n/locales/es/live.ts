import type english from '../en/live';

export default {
  tabs: {
    Live: 'En vivo',
    Setlist: 'Programa',
    Library: 'Biblioteca',
    Displays: 'Pantallas',
    More: 'Más',
  },
} satisfies typeof english;
