import type english from '../en/panel';

export default {
  errorTitle: 'Algo deu errado',
  followerCount: '{{count, number}} acompanhando',
  sections: {
    live: 'Ao vivo',
    library: 'Biblioteca',
    playlists: 'Playlists',
    displays: 'Telas',
    styles: 'Estilos',
    report: 'Relatório',
    rooms: 'Gerenciar salas',
    team: 'Equipe',
    settings: 'Configurações',
  },
  connection: {
    connected: 'Conectado',
    reconnecting: 'Reconectando…',
    offline: 'Sem conexão',
    pendingCount: '{{count, number}} a enviar',
  },
  inactiveTab: {
    title: 'Aberto em outra aba',
    message:
      'O Versicle funciona em uma aba por vez, para manter suas alterações em ordem. As telas não mudam quando você troca de aba.',
    activate: 'Usar esta aba',
  },
  notFound: {
    title: 'Página não encontrada',
    message: 'Não há nada neste endereço',
    openLive: 'Ir para Ao vivo',
  },
  crash: {
    message: 'Suas músicas estão seguras, e as telas continuam mostrando o último slide.',
    reload: 'Recarregar o Versicle',
  },
  nextSlide: 'A seguir · {{label}}',
  shortcuts: {
    title: 'Atalhos de teclado',
    description: 'Passadores de slides e pedais também enviam estas teclas.',
    keys: {
      right: 'Direita',
      down: 'Baixo',
      left: 'Esquerda',
      up: 'Cima',
      space: 'Espaço',
    },
    actions: {
      forward: 'Avançar',
      back: 'Voltar',
      black: 'Preto',
      clear: 'Limpar',
      verse: 'Próxima estrofe',
      chorus: 'Próximo refrão',
      bridge: 'Próxima ponte',
      preChorus: 'Próximo pré-refrão',
      tag: 'Próxima coda',
      intro: 'Próxima introdução',
      outro: 'Próximo final',
      search: 'Buscar uma música',
      help: 'Mostrar estas teclas',
    },
  },
} satisfies typeof english;
