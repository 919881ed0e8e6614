import type english from '../en/captions';

export default {
  title: 'Subtítulos',
  start: 'Iniciar subtítulos',
  stop: 'Detener subtítulos',
  takeOver: 'Usar este micrófono',
  microphoneOn: 'Micrófono activo',
  level: 'Nivel del micrófono',
  transcript: 'Transcripción',
  waitingForSpeech: 'Las palabras aparecen aquí a medida que se dicen.',
  emptyTitle: 'Subtitula el sermón',
  emptyMessage:
    'Coloca este dispositivo cerca de quien habla. Sus palabras aparecen en los teléfonos y no se guarda ningún audio.',
  notConfiguredTitle: 'Los subtítulos no están configurados',
  notConfiguredMessage:
    'Este servidor no tiene motor de voz. Pide a quien lo administra que añada uno.',
  statuses: {
    off: 'Desactivados',
    connecting: 'Conectando…',
    listening: 'Escuchando en este dispositivo',
    otherDevice: 'Escuchando en otro dispositivo',
    reconnecting: 'Motor de voz no disponible. Reintentando…',
    offline: 'En pausa hasta que vuelva la conexión',
  },
  permissionTitle: 'Versicle no puede usar el micrófono',
  permissionMessage:
    'Los subtítulos lo necesitan para oír a quien habla. Permítelo en los ajustes y vuelve a iniciar.',
  browserPermissionMessage:
    'Permítelo en los ajustes del sitio, junto a la barra de direcciones. La dirección debe empezar por https.',
  stopReasons: {
    superseded: 'Otro operador detuvo o asumió los subtítulos. Este micrófono está apagado.',
    microphoneFailed: 'Subtítulos detenidos: no llega sonido del micrófono.',
    notConfigured: 'Los subtítulos no están configurados en este servidor.',
  },
  switch: {
    title: 'Subtítulos en vivo',
    shown: 'Lo que se dice aparece en los teléfonos',
    hidden: 'Solo los operadores ven la transcripción',
    noMicrophone: 'Inicia el micrófono en Subtítulos',
  },
  style: {
    title: 'Mostrar subtítulos',
    description: 'Mientras los subtítulos están activados',
  },
} satisfies typeof english;
