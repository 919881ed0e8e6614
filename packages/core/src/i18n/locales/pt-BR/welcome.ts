import type english from '../en/welcome';

export default {
  headline: 'Cada palavra,\nem <accent>cada tela</accent>,\ndo seu celular.',
  tagline:
    'Projetor, monitor de palco, transmissão e os celulares da congregação. Grátis para igrejas.',
  getStarted: 'Começar',
  signIn: 'Entrar',
  joinRoom: 'Entrar em uma sala com convite',
  serverAddress: 'Endereço do servidor',
  sessionRevoked: 'Sua sessão foi encerrada. Seu trabalho continua neste dispositivo.',
  nameRoom: {
    title: 'Dê um nome à sua sala',
    message: 'Uma sala reúne um repertório e as telas que o exibem. Você pode mudar o nome depois.',
    label: 'Nome da sala',
    placeholder: 'Seu culto ou seu espaço',
    submit: 'Criar sala',
    settings: 'Configurações',
    suggestions: {
      morning: 'Domingo de manhã',
      hall: 'Salão principal',
      youth: 'Jovens',
    },
  },
} satisfies typeof english;
