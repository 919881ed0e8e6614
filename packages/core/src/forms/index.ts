export * from './useValidatedForm';
