import type english from '../en/share';

export default {
  title: 'Compartilhar',
  summary: 'A letra no celular de todos',
  followerCount: '{{followerCount, number}} acompanhando',
  translationOn: 'tradução ativada',
  qrCode: 'QR code para acompanhar',
  explanation: 'Qualquer pessoa pode ler e acompanhar.\nSem app, sem conta.',
  shareLink: 'Compartilhar link',
  copyLink: 'Copiar link',
  showCode: 'Mostrar o código na tela',
  hideCode: 'Tirar o código da tela',
  unavailableTitle: 'Ainda não há código',
  unavailableMessage: 'O código da sua sala aparece assim que houver conexão.',
  offlineNotice:
    'Você está sem conexão. O código continua valendo, mas não dá para mostrar nem trocar agora.',
  newCode: {
    action: 'Criar um novo código',
    title: 'Criar um novo código?',
    message:
      'Quem está acompanhando será desconectado, e os códigos impressos deixam de funcionar.',
  },
  poster: {
    print: 'Imprimir cartaz',
    heading: 'Acompanhe a letra no seu celular',
    instructions: 'Leia com a câmera ou digite este código em {{address}}',
  },
} satisfies typeof english;
