export default {
  writeFailedTitle: 'A change couldn’t be saved',
  writeFailedMessage: 'It’s kept under Unsent changes.',
  conflictTitle: '“{{title}}” was also edited on another device',
  conflictMessage: 'Your version is saved as a copy in the Library.',
  storageFailed: 'Can’t use this device’s storage. Free up some space to keep your changes safe.',
};
