import type english from '../en/rooms';

export default {
  nameRequired: 'Ponle un nombre a tu sala.',
  nameTooLong: 'Usa {{maxLength}} caracteres o menos.',
} satisfies typeof english;
