import type english from '../en/rooms';

export default {
  nameRequired: 'Dê um nome à sua sala.',
  nameTooLong: 'Use até {{maxLength}} caracteres.',
  title: 'Salas',
  roomCount_one: '{{count, number}} sala',
  roomCount_other: '{{count, number}} salas',
  roomName: 'Nome da sala',
  newRoom: 'Nova sala',
  createRoom: 'Criar sala',
  renameRoom: 'Renomear sala',
  openNow: 'Aberta agora',
  lastUsed: 'Último uso: {{date}}',
  notUsedYet: 'Ainda não usada',
  explanation:
    'Cada sala tem seu repertório, suas telas e sua equipe. Todas usam a mesma Biblioteca.',
  deleteTitle: 'Excluir “{{name}}”?',
  deleteMessage:
    'O repertório é excluído, as telas são desconectadas e os voluntários perdem o acesso. Suas músicas continuam na Biblioteca.',
} satisfies typeof english;
