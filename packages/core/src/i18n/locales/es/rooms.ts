import type english from '../en/rooms';

export default {
  nameRequired: 'Ponle un nombre a tu sala.',
  nameTooLong: 'Usa {{maxLength}} caracteres o menos.',
  title: 'Salas',
  roomCount_one: '{{count, number}} sala',
  roomCount_other: '{{count, number}} salas',
  roomName: 'Nombre de la sala',
  newRoom: 'Nueva sala',
  createRoom: 'Crear sala',
  renameRoom: 'Cambiar nombre de la sala',
  openNow: 'Abierta ahora',
  lastUsed: 'Último uso: {{date}}',
  notUsedYet: 'Aún sin usar',
  explanation:
    'Cada sala tiene su repertorio, sus pantallas y su equipo. Todas comparten tu Biblioteca.',
  deleteTitle: '¿Eliminar «{{name}}»?',
  deleteMessage:
    'Se elimina su repertorio, sus pantallas se desvinculan y sus voluntarios pierden el acceso. Tus canciones siguen en la Biblioteca.',
} satisfies typeof english;
