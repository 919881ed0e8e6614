export const verse = 'Abide with me\nFast falls the eventide';
export const secondVerse = 'Swift to its close\nEbbs out life’s little day';
export const chorus = 'Help of the helpless\nO abide with me';
