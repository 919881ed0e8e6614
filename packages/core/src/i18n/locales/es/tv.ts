import type english from '../en/tv';

export default {
  openMenu: 'Abrir el menú',
  menuHint: 'Pulsa Seleccionar en el mando para ver los ajustes',
  notPaired: 'Aún sin vincular',
  roles: {
    main: 'Pantalla principal',
    stage: 'Monitor de escenario',
    stream: 'Rótulo de transmisión',
  },
  connected: 'Conectado',
  offline: 'Sin conexión',
  refreshCode: 'Renovar el código',
  close: 'Cerrar',
  cancel: 'Cancelar',
  server: {
    title: 'Dirección del servidor',
    hint: 'Para un servidor en tu edificio, empieza por http://',
    connect: 'Conectar',
    checking: 'Comprobando…',
    useDefault: 'Usar la dirección predeterminada',
    invalid: 'Eso no parece una dirección web.',
    notFound: 'Ningún servidor de Versicle responde en esa dirección.',
  },
  unpair: {
    action: 'Desvincular',
    title: '¿Desvincular este televisor?',
    message: 'Dejará de mostrar {{roomName}} hasta que lo vincules de nuevo.',
    failed: 'No se puede conectar con el servidor. Reinténtalo o desvincúlalo desde el teléfono.',
  },
  exit: {
    title: '¿Salir de Versicle?',
    message: 'Hay una diapositiva en vivo. Desaparecerá de esta pantalla.',
    stay: 'Quedarse',
    leave: 'Salir',
    pressBackAgain: 'Pulsa Atrás de nuevo para salir.',
  },
} satisfies typeof english;
