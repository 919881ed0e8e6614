export * from './errorMessage';
export * from './useErrorToast';
