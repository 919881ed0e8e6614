import type english from '../en/tv';

export default {
  openMenu: 'Abrir o menu',
  menuHint: 'Pressione Selecionar no controle para ver as configurações',
  notPaired: 'Ainda não conectada',
  roles: {
    main: 'Tela principal',
    stage: 'Monitor de palco',
    stream: 'Sobreposição da transmissão',
  },
  connected: 'Conectado',
  offline: 'Offline',
  refreshCode: 'Atualizar o código',
  close: 'Fechar',
  cancel: 'Cancelar',
  server: {
    title: 'Endereço do servidor',
    hint: 'Para um servidor no seu prédio, comece com http://',
    connect: 'Conectar',
    checking: 'Verificando…',
    useDefault: 'Usar o endereço padrão',
    invalid: 'Isso não parece um endereço da web.',
    notFound: 'Nenhum servidor do Versicle respondeu nesse endereço.',
  },
  unpair: {
    action: 'Desconectar',
    title: 'Desconectar esta TV?',
    message: 'Ela deixa de mostrar {{roomName}} até você conectá-la de novo.',
    failed: 'Não foi possível acessar o servidor. Tente de novo ou desconecte pelo celular.',
  },
  exit: {
    title: 'Sair do Versicle?',
    message: 'Há um slide ao vivo. Ele vai sumir desta tela.',
    stay: 'Ficar',
    leave: 'Sair',
    pressBackAgain: 'Pressione Voltar de novo para sair.',
  },
} satisfies typeof english;
