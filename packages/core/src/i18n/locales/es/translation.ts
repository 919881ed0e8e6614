import type english from '../en/translation';

export default {
  title: 'Traducción',
  switchDescription: 'Cada persona lee en su idioma',
  ownWordingOnly: 'Solo tus traducciones: la automática no está configurada',
  enableTitle: '¿Activar la traducción?',
  licenceReminder: 'Comprueba que tu licencia permite traducir estas canciones.',
  enable: 'Activar',
  secondLanguage: 'Segundo idioma',
  noLanguage: 'Ninguno',
  noLanguagesYet: 'Añade una traducción a una canción y podrás mostrarla aquí.',
  translationIsOff: 'No se verá con la traducción desactivada.',
  translations: 'Traducciones',
  translationsDescription:
    'Tu propio texto siempre tiene prioridad sobre la traducción automática.',
  addLanguage: 'Añadir idioma',
  lineLabel: 'Traducción de «{{source}}»',
  progress_one: '{{translatedCount, number}} de {{count, number}} línea',
  progress_other: '{{translatedCount, number}} de {{count, number}} líneas',
  draft: 'Rellenar automáticamente',
  draftWarning: 'La traducción automática puede cambiar el sentido: revisa cada línea.',
  draftOffline: 'La traducción automática necesita conexión. Puedes escribir la tuya.',
  draftNotSetUp:
    'La traducción automática no está configurada en este servidor. Puedes escribir la tuya.',
  draftUnsupported: 'No hay traducción automática para este idioma. Puedes escribir la tuya.',
  draftFailed: 'No se pudo traducir. Inténtalo de nuevo.',
  remove: 'Quitar {{language}}',
  removeTitle: '¿Quitar {{language}}?',
  removeMessage_one: 'Se quitará {{count, number}} línea traducida.',
  removeMessage_other: 'Se quitarán {{count, number}} líneas traducidas.',
} satisfies typeof english;
