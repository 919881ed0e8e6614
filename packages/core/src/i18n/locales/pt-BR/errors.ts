import type english from '../en/errors';

export default {
  network: 'Não foi possível conectar ao servidor. Verifique sua conexão e tente de novo.',
  unavailable: 'O servidor não está disponível agora. Tente de novo em instantes.',
  unknown: 'Algo deu errado. Tente de novo.',
  validation_failed: 'Alguns dados não foram aceitos. Confira e tente de novo.',
  unauthorized: 'Sua sessão foi encerrada. Entre de novo para continuar.',
  forbidden: 'Só o titular da conta pode fazer isso.',
  not_found: 'Isso não existe mais.',
  record_deleted: 'Isso foi excluído em outro dispositivo.',
  live_item_unconfirmed: 'Estava nas telas naquele momento, então nada foi alterado.',
  limit_exceeded: 'Isso passa do limite de tamanho.',
  rate_limited: 'Muitas tentativas. Espere alguns minutos e tente de novo.',
  code_expired: 'Esse código expirou. Peça um novo.',
  code_unknown: 'Não reconhecemos esse código. Confira e tente de novo.',
  invalid_credentials: 'O e-mail e a senha não conferem.',
  email_taken: 'Esse e-mail já tem uma conta. Entre com ele.',
  superseded:
    'Outra pessoa mudou os slides enquanto você estava offline, então a mudança dela foi mantida.',
  not_configured: 'Este servidor não está configurado para isso.',
} satisfies typeof english;
