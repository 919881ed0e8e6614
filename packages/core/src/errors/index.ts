export * from './errorMessage';
