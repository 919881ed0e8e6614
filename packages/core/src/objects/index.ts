export * from './listKeys';
