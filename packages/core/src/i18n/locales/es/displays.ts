import type english from '../en/displays';

export default {
  title: 'Pantallas',
  onlineCount: '{{onlineCount}} de {{displayCount}} en línea',
  emptyTitle: 'Conecta tu primera pantalla',
  emptyMessage:
    'Abre la app de TV de Versicle, o {{address}} en cualquier navegador, para obtener un código.',
  emptyVolunteerTitle: 'Aún no hay pantallas',
  emptyVolunteerMessage: 'Quien administra la cuenta puede conectar pantallas a esta sala.',
  offlineNotice: 'No tienes conexión, así que esta lista puede estar desactualizada.',
  roles: {
    main: 'Principal',
    stage: 'Escenario',
    stream: 'Transmisión',
  },
  roleDescriptions: {
    main: 'Letras e imágenes para la congregación',
    stage: 'Diapositiva siguiente, reloj y mensajes para la banda',
    stream: 'Una capa transparente para OBS',
  },
  defaultNames: {
    main: 'Proyector',
    stage: 'Monitor de la banda',
    stream: 'OBS',
  },
  previewOf: 'Vista previa: {{role}}',
  status: {
    online: 'En línea',
    playsSound: 'En línea · sonido de vídeo',
    soundBlocked: 'Sonido bloqueado · haz clic en esa pantalla',
    lastSeen: 'Última conexión: {{time}}',
    neverSeen: 'Aún sin abrir',
    unknown: 'Estado desconocido',
  },
  roleOf: 'Función de {{name}}: {{role}}',
  chooseRole: '¿Qué debe mostrar?',
  playSoundHere: 'Reproducir aquí el sonido de los vídeos',
  name: 'Nombre',
  nameRequired: 'Ponle un nombre a esta pantalla.',
  nameTooLong: 'Usa {{maxLength}} caracteres como máximo.',
  renameTitle: 'Cambiar el nombre de la pantalla',
  unpair: {
    action: 'Desvincular',
    title: '¿Desvincular {{name}}?',
    message: 'Dejará de mostrar esta sala de inmediato.',
  },
  newLink: {
    action: 'Crear un enlace nuevo',
    title: '¿Crear un enlace nuevo para {{name}}?',
    message: 'La pantalla se desconecta hasta que abras en ella el enlace nuevo.',
  },
  pair: {
    scan: 'Escanear QR',
    enterCode: 'Escribir un código',
    title: 'Conectar una pantalla',
    subtitle: 'Escanea o escribe el código que muestra',
    description: 'La pantalla mostrará {{roomName}}.',
    code: 'Código de la pantalla',
    hint: '¿No hay código? Abre {{address}} en esa pantalla.',
    submit: 'Conectar',
    wrongLength: 'El código tiene {{length}} letras y números.',
    expired: 'Código caducado: actualízalo en el televisor',
    foreignQrCode: 'Ese código QR no es de una pantalla de Versicle.',
    connected: '{{name}} ya está conectada',
  },
  link: {
    title: 'Enlace web',
    subtitle: 'Para un portátil, una smart TV u OBS',
    submit: 'Crear enlace',
    openHeading: 'Abre este enlace',
    openHint:
      'Funciona hasta que desvincules la pantalla. Cualquiera con el enlace puede verla: compártelo solo con tu equipo.',
    obsHint:
      'En OBS, añade una fuente de navegador con este enlace, de 1920 de ancho y 1080 de alto.',
    share: 'Compartir enlace',
    copy: 'Copiar enlace',
    codeHeading: 'O escribe un código',
    codeHint:
      'Abre {{address}} y elige «¿Tienes un código de enlace?». El código sirve una vez, durante 10 minutos.',
  },
  local: {
    title: 'Abrir una pantalla en este ordenador',
    description:
      'Arrastra la ventana nueva al proyector y haz clic en ella para verla a pantalla completa.',
    submit: 'Abrir ventana',
    summary: 'Para un proyector o monitor conectado aquí',
  },
  scanner: {
    deniedTitle: 'La cámara está desactivada',
    deniedMessage:
      'Versicle solo la usa para escanear códigos QR. Permítela en los ajustes o escribe el código abajo.',
    unavailableTitle: 'La cámara no está disponible',
    unavailableMessage: 'Escribe el código abajo.',
  },
} satisfies typeof english;
