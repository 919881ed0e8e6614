export * from './cssVariables';
export * from './tokens';
