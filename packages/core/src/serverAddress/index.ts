export * from './resolveServerAddress';
