import type english from '../en/captions';

export default {
  title: 'Legendas',
  start: 'Iniciar legendas',
  stop: 'Parar legendas',
  takeOver: 'Usar este microfone',
  microphoneOn: 'Microfone ligado',
  level: 'Nível do microfone',
  transcript: 'Transcrição',
  waitingForSpeech: 'As palavras aparecem aqui conforme são faladas.',
  emptyTitle: 'Legende o sermão',
  emptyMessage:
    'Deixe este dispositivo perto de quem fala. As palavras aparecem nos celulares e nenhum áudio é guardado.',
  notConfiguredTitle: 'As legendas não estão configuradas',
  notConfiguredMessage:
    'Este servidor não tem mecanismo de fala. Peça a quem cuida dele para adicionar um.',
  statuses: {
    off: 'Desligadas',
    connecting: 'Conectando…',
    listening: 'Ouvindo neste dispositivo',
    otherDevice: 'Ouvindo em outro dispositivo',
    reconnecting: 'Mecanismo de fala indisponível. Tentando de novo…',
    offline: 'Em pausa até a conexão voltar',
  },
  permissionTitle: 'O Versicle não pode usar o microfone',
  permissionMessage:
    'As legendas precisam dele para ouvir quem fala. Permita nas configurações e inicie de novo.',
  browserPermissionMessage:
    'Permita nas configurações do site, ao lado da barra de endereço. O endereço deve começar com https.',
  stopReasons: {
    superseded: 'Outro operador parou ou assumiu as legendas. Este microfone está desligado.',
    microphoneFailed: 'Legendas paradas: não chega som do microfone.',
    notConfigured: 'As legendas não estão configuradas neste servidor.',
  },
  switch: {
    title: 'Legendas ao vivo',
    shown: 'A fala aparece nos celulares',
    hidden: 'Só os operadores veem a transcrição',
    noMicrophone: 'Inicie o microfone em Legendas',
  },
  style: {
    title: 'Mostrar legendas',
    description: 'Enquanto as legendas estão ligadas',
  },
} satisfies typeof english;
