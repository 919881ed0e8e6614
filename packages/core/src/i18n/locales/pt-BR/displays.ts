import type english from '../en/displays';

export default {
  title: 'Telas',
  onlineCount: '{{onlineCount}} de {{displayCount}} online',
  emptyTitle: 'Conecte sua primeira tela',
  emptyMessage:
    'Abra o app de TV do Versicle, ou {{address}} em qualquer navegador, para receber um código.',
  emptyVolunteerTitle: 'Ainda não há telas',
  emptyVolunteerMessage: 'Quem administra a conta pode conectar telas a esta sala.',
  offlineNotice: 'Você está sem conexão, então esta lista pode estar desatualizada.',
  roles: {
    main: 'Principal',
    stage: 'Palco',
    stream: 'Transmissão',
  },
  roleDescriptions: {
    main: 'Letras e mídia para a congregação',
    stage: 'Próximo slide, relógio e mensagens para a banda',
    stream: 'Uma camada transparente para o OBS',
  },
  defaultNames: {
    main: 'Projetor',
    stage: 'Monitor da banda',
    stream: 'OBS',
  },
  previewOf: 'Prévia: {{role}}',
  status: {
    online: 'Online',
    playsSound: 'Online · som dos vídeos',
    soundBlocked: 'Som bloqueado · clique naquela tela',
    lastSeen: 'Última conexão: {{time}}',
    neverSeen: 'Ainda não aberta',
    unknown: 'Status desconhecido',
  },
  roleOf: 'Função de {{name}}: {{role}}',
  chooseRole: 'O que ela deve mostrar?',
  playSoundHere: 'Tocar o som dos vídeos aqui',
  name: 'Nome',
  nameRequired: 'Dê um nome a esta tela.',
  nameTooLong: 'Use no máximo {{maxLength}} caracteres.',
  renameTitle: 'Renomear tela',
  unpair: {
    action: 'Desconectar',
    title: 'Desconectar {{name}}?',
    message: 'Ela deixa de mostrar esta sala na hora.',
  },
  newLink: {
    action: 'Criar um novo link',
    title: 'Criar um novo link para {{name}}?',
    message: 'A tela fica desconectada até você abrir o novo link nela.',
  },
  pair: {
    scan: 'Ler QR',
    enterCode: 'Digitar um código',
    title: 'Conectar uma tela',
    subtitle: 'Leia ou digite o código que ela mostra',
    description: 'A tela vai mostrar {{roomName}}.',
    code: 'Código da tela',
    hint: 'Sem código? Abra {{address}} naquela tela.',
    submit: 'Conectar',
    wrongLength: 'O código tem {{length}} letras e números.',
    expired: 'Código expirado — atualize na TV',
    foreignQrCode: 'Esse QR code não é de uma tela do Versicle.',
    connected: '{{name}} está conectada',
  },
  link: {
    title: 'Link da web',
    subtitle: 'Para notebook, smart TV ou OBS',
    submit: 'Criar link',
    openHeading: 'Abra este link',
    openHint:
      'Funciona até você desconectar a tela. Quem tiver o link pode vê-la, então envie só para a equipe.',
    obsHint:
      'No OBS, adicione uma fonte Navegador com este link, com 1920 de largura e 1080 de altura.',
    share: 'Compartilhar link',
    copy: 'Copiar link',
    codeHeading: 'Ou digite um código',
    codeHint:
      'Abra {{address}} e escolha “Tem um código de link?”. O código vale uma vez, por 10 minutos.',
  },
  local: {
    title: 'Abrir uma tela neste computador',
    description: 'Arraste a nova janela para o projetor e clique nela para ficar em tela cheia.',
    submit: 'Abrir janela',
    summary: 'Para um projetor ou monitor ligado aqui',
  },
  scanner: {
    deniedTitle: 'A câmera está desativada',
    deniedMessage:
      'O Versicle só a usa para ler QR codes. Permita nas configurações ou digite o código abaixo.',
    unavailableTitle: 'A câmera não está disponível',
    unavailableMessage: 'Digite o código abaixo.',
  },
} satisfies typeof english;
