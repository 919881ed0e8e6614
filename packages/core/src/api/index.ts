export type * from './contract';
export * from './errors';
export * from './httpClient';
export type * from './liveContract';
