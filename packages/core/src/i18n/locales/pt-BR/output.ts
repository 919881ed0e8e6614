import type english from '../en/output';

export default {
  layers: {
    background: 'Fundo',
    slide: 'Slide atual',
    copyright: 'Aviso de direitos autorais',
    caption: 'Legendas',
    header: 'Música e horário',
    notes: 'Notas do apresentador',
    next: 'Próximo slide',
    message: 'Mensagem para o palco',
    followCode: 'Acompanhe a letra',
    pairing: 'Conecte esta tela',
    offline: 'Sem conexão',
  },
  copyright: {
    title: '“{{title}}”',
    titleAndAuthor: '“{{title}}”, de {{author}}',
    licence: 'Licença CCLI {{licenceNumber}}',
  },
  stage: {
    key: 'Tom {{key}}',
    next: 'A seguir',
    endOfSetlist: 'Fim do repertório',
    clear: 'Sem letra',
    black: 'Tela preta',
    clearMessage: 'Apagar a mensagem',
  },
  pairing: {
    heading: 'Conecte\nesta tela',
    instructions: 'No celular, abra Telas e toque em\nLer QR, ou digite este código.',
    qrCode: 'QR code de conexão',
    expiresIn: 'O código expira em {{duration}}',
    offlineHeading: 'Aguardando\na conexão',
    offlineInstructions: 'Confira o Wi-Fi ou o cabo desta tela.\nO código vai aparecer sozinho.',
  },
  followCode: {
    heading: 'Acompanhe\nno seu celular',
    instructions: 'Leia o QR code ou digite este código em\n{{address}}',
    qrCode: 'QR code para acompanhar',
    footnote: 'Sem app, sem conta',
  },
  code: {
    label: 'Código',
    wrongLength: 'O código tem {{length}} letras e números.',
  },
  display: {
    fullScreen: 'Tela cheia',
    haveCode: 'Tem um código de link?',
    connect: 'Conectar',
    revoked: 'Esta tela não está mais conectada a uma sala.',
    connecting: 'Aguardando a conexão…',
    pairAgain: 'Conectar de novo',
    errors: {
      code_expired: 'Esse código expirou. Crie outro link no celular.',
      code_unknown: 'Não reconhecemos esse código. Confira e tente de novo.',
      rate_limited: 'Muitas tentativas. Espere alguns minutos.',
      unavailable: 'Não foi possível acessar o Versicle. Confira a conexão.',
    },
  },
  follower: {
    live: 'Ao vivo',
    connecting: 'Conectando…',
    offline: 'Sem conexão · reconectando',
    textSize: 'Tamanho do texto',
    textSizes: {
      small: 'Pequeno',
      medium: 'Médio',
      large: 'Grande',
      huge: 'Enorme',
    },
    machineTranslation: 'Tradução automática',
    idleTitle: 'Você está no lugar certo',
    idleMessage: 'A letra vai aparecer aqui assim que estiver na tela.',
    offlineTitle: 'Ainda sem conexão',
    offlineMessage: 'Confira o Wi-Fi ou os dados móveis. Vamos continuar tentando.',
    join: 'Acompanhar',
    prompts: {
      initial: {
        title: 'Acompanhe a letra',
        message: 'Digite o código que está na tela. Sem app, sem conta.',
      },
      unknownCode: {
        title: 'Não encontramos esse código',
        message: 'Compare com o da tela ou leia o QR code de novo.',
      },
      codeChanged: {
        title: 'O código mudou',
        message: 'Leia o novo QR code ou digite o novo código aqui.',
      },
      roomClosed: {
        title: 'Esta sala foi encerrada',
        message: 'Se você tem o código de outra sala, digite aqui.',
      },
    },
    captionsIdle: 'O que for falado vai aparecer aqui.',
  },
} satisfies typeof english;
