import type english from '../en/output';

export default {
  layers: {
    background: 'Fondo',
    slide: 'Diapositiva actual',
    copyright: 'Aviso de derechos de autor',
    caption: 'Subtítulos',
    header: 'Canción y hora',
    notes: 'Notas del presentador',
    next: 'Diapositiva siguiente',
    message: 'Mensaje al escenario',
    followCode: 'Sigue la letra',
    pairing: 'Conecta esta pantalla',
    offline: 'Sin conexión',
  },
  copyright: {
    title: '«{{title}}»',
    titleAndAuthor: '«{{title}}», de {{author}}',
    licence: 'Licencia CCLI {{licenceNumber}}',
  },
  stage: {
    key: 'Tono {{key}}',
    next: 'Sigue',
    endOfSetlist: 'Fin del repertorio',
    clear: 'Sin letra',
    black: 'En negro',
    clearMessage: 'Borrar el mensaje',
  },
  pairing: {
    heading: 'Conecta\nesta pantalla',
    instructions: 'En tu teléfono, abre Pantallas y toca\nEscanear QR, o escribe este código.',
    qrCode: 'Código QR de conexión',
    expiresIn: 'El código caduca en {{duration}}',
    offlineHeading: 'Esperando\nla conexión',
    offlineInstructions: 'Revisa el wifi o el cable de esta pantalla.\nEl código aparecerá solo.',
  },
  followCode: {
    heading: 'Sigue la letra\nen tu teléfono',
    instructions: 'Escanea el QR o escribe este código en\n{{address}}',
    qrCode: 'Código QR para seguir la letra',
    footnote: 'Sin app y sin cuenta',
  },
  code: {
    label: 'Código',
    wrongLength: 'El código tiene {{length}} letras y números.',
  },
  display: {
    fullScreen: 'Pantalla completa',
    haveCode: '¿Tienes un código de enlace?',
    connect: 'Conectar',
    revoked: 'Esta pantalla ya no está conectada a una sala.',
    connecting: 'Esperando la conexión…',
    pairAgain: 'Conectarla de nuevo',
    errors: {
      code_expired: 'Ese código ha caducado. Crea otro enlace en el teléfono.',
      code_unknown: 'No reconocemos ese código. Revísalo e inténtalo de nuevo.',
      rate_limited: 'Demasiados intentos. Espera unos minutos.',
      unavailable: 'No se puede conectar con Versicle. Revisa la conexión.',
    },
  },
  follower: {
    live: 'En directo',
    connecting: 'Conectando…',
    offline: 'Sin conexión · reconectando',
    textSize: 'Tamaño del texto',
    textSizes: {
      small: 'Pequeño',
      medium: 'Mediano',
      large: 'Grande',
      huge: 'Enorme',
    },
    machineTranslation: 'Traducción automática',
    idleTitle: 'Estás en el lugar correcto',
    idleMessage: 'La letra aparecerá aquí en cuanto esté en pantalla.',
    offlineTitle: 'Aún no hay conexión',
    offlineMessage: 'Revisa el wifi o los datos móviles. Seguiremos intentándolo.',
    join: 'Seguir la letra',
    prompts: {
      initial: {
        title: 'Sigue la letra',
        message: 'Escribe el código de la pantalla. Sin app y sin cuenta.',
      },
      unknownCode: {
        title: 'No encontramos ese código',
        message: 'Compáralo con el de la pantalla o vuelve a escanear el QR.',
      },
      codeChanged: {
        title: 'El código ha cambiado',
        message: 'Escanea el nuevo QR o escribe aquí el nuevo código.',
      },
      roomClosed: {
        title: 'Esta sala se ha cerrado',
        message: 'Si tienes el código de otra sala, escríbelo aquí.',
      },
    },
    captionsIdle: 'Lo que se diga aparecerá aquí.',
  },
} satisfies typeof english;
