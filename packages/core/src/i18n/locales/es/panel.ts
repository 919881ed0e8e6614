import type english from '../en/panel';

export default {
  errorTitle: 'Algo ha fallado',
  followerCount: '{{count, number}} siguiendo',
  sections: {
    live: 'En vivo',
    library: 'Biblioteca',
    playlists: 'Listas',
    displays: 'Pantallas',
    styles: 'Estilos',
    report: 'Informe',
    rooms: 'Gestionar salas',
    team: 'Equipo',
    settings: 'Ajustes',
  },
  connection: {
    connected: 'Conectado',
    reconnecting: 'Reconectando…',
    offline: 'Sin conexión',
    pendingCount: '{{count, number}} por enviar',
  },
  inactiveTab: {
    title: 'Abierto en otra pestaña',
    message:
      'Versicle funciona en una sola pestaña a la vez para que tus cambios sigan en orden. Las pantallas no cambian al pasar a esta.',
    activate: 'Usar esta pestaña',
  },
  notFound: {
    title: 'Página no encontrada',
    message: 'No hay nada en esta dirección',
    openLive: 'Ir a En vivo',
  },
  crash: {
    message: 'Tus canciones están a salvo y las pantallas siguen mostrando la última diapositiva.',
    reload: 'Recargar Versicle',
  },
  nextSlide: 'Siguiente · {{label}}',
  shortcuts: {
    title: 'Atajos de teclado',
    description: 'Los mandos de presentación y los pedales también envían estas teclas.',
    keys: {
      right: 'Derecha',
      down: 'Abajo',
      left: 'Izquierda',
      up: 'Arriba',
      space: 'Espacio',
    },
    actions: {
      forward: 'Avanzar',
      back: 'Atrás',
      black: 'Negro',
      clear: 'Limpiar',
      verse: 'Siguiente estrofa',
      chorus: 'Siguiente coro',
      bridge: 'Siguiente puente',
      preChorus: 'Siguiente precoro',
      tag: 'Siguiente coda',
      intro: 'Siguiente introducción',
      outro: 'Siguiente final',
      search: 'Buscar una canción',
      help: 'Mostrar estas teclas',
    },
  },
} satisfies typeof english;
