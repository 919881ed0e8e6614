import type english from '../en/sync';

export default {
  writeFailedTitle: 'No se pudo guardar un cambio',
  writeFailedMessage: 'Se conserva en Cambios sin enviar.',
  conflictTitle: '«{{title}}» también se editó en otro dispositivo',
  conflictMessage: 'Tu versión se guardó como copia en la Biblioteca.',
  storageFailed:
    'No se puede usar el almacenamiento del dispositivo. Libera espacio para conservar tus cambios.',
} satisfies typeof english;
