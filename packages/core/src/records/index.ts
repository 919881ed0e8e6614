export * from './collections';
export * from './createId';
export * from './selectors';
export * from './thunks';
