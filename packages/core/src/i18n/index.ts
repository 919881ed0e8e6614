export * from './createOperatorI18n';
export * from './languages';
