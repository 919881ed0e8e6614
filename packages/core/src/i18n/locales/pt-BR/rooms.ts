import type english from '../en/rooms';

export default {
  nameRequired: 'Dê um nome à sua sala.',
  nameTooLong: 'Use até {{maxLength}} caracteres.',
} satisfies typeof english;
