export default {
  nameRequired: 'Give your room a name.',
  nameTooLong: 'Use {{maxLength}} characters or fewer.',
};
