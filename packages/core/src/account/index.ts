export { MIN_PASSWORD_LENGTH } from './credentialSchemas';
export * from './passwordForms';
export * from './signInForms';
export * from './thunks';
export * from './useAccount';
export * from './useDeleteAccountForm';
