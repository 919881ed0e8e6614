export * from './errors';
export type * from './generated';
export * from './httpClient';
