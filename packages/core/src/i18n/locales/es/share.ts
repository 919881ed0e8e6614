import type english from '../en/share';

export default {
  title: 'Compartir',
  summary: 'La letra en el teléfono de todos',
  followerCount: '{{followerCount, number}} siguiendo',
  translationOn: 'traducción activada',
  qrCode: 'Código QR para seguir la letra',
  explanation: 'Cualquiera puede escanearlo y seguir la letra.\nSin app y sin cuenta.',
  shareLink: 'Compartir enlace',
  copyLink: 'Copiar enlace',
  showCode: 'Mostrar el código en pantalla',
  hideCode: 'Quitar el código de la pantalla',
  unavailableTitle: 'Aún no hay código',
  unavailableMessage: 'El código de tu sala aparecerá en cuanto tengas conexión.',
  offlineNotice:
    'No tienes conexión. El código sigue funcionando, pero ahora no puedes mostrarlo ni cambiarlo.',
  newCode: {
    action: 'Crear un código nuevo',
    title: '¿Crear un código nuevo?',
    message:
      'Se desconectará a quienes siguen la letra y los códigos impresos dejarán de funcionar.',
  },
  poster: {
    print: 'Imprimir cartel',
    heading: 'Sigue la letra en tu teléfono',
    instructions: 'Escanéalo con la cámara o escribe este código en {{address}}',
  },
} satisfies typeof english;
