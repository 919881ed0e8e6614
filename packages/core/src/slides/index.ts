export * from './position';
export * from './remap';
export * from './slides';
