import type english from '../en/sync';

export default {
  writeFailedTitle: 'Não foi possível salvar uma alteração',
  writeFailedMessage: 'Ela ficou guardada em Alterações não enviadas.',
  conflictTitle: '“{{title}}” também foi editada em outro dispositivo',
  conflictMessage: 'Sua versão foi salva como cópia na Biblioteca.',
  storageFailed:
    'Não foi possível usar o armazenamento do dispositivo. Libere espaço para manter suas alterações.',
} satisfies typeof english;
