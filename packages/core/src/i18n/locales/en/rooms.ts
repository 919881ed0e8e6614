export default {
  nameRequired: 'Give your room a name.',
  nameTooLong: 'Use {{maxLength}} characters or fewer.',
  title: 'Rooms',
  roomCount_one: '{{count, number}} room',
  roomCount_other: '{{count, number}} rooms',
  roomName: 'Room name',
  newRoom: 'New room',
  createRoom: 'Create room',
  renameRoom: 'Rename room',
  openNow: 'Open now',
  lastUsed: 'Last used {{date}}',
  notUsedYet: 'Not used yet',
  explanation: 'Each room has its own setlist, displays and team. They all share your Library.',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage:
    'Its setlist is deleted, its displays are unpaired and its volunteers lose access. Your songs stay in the Library.',
};
