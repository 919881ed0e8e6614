export * from './arrangementEdits';
export * from './createSong';
export * from './keys';
export * from './limits';
export * from './moveElement';
export * from './sectionEdits';
export * from './sections';
export * from './songSchema';
