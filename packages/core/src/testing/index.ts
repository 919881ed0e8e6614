export * from './fakePlatform';
export * from './recordBuilders';
export * from './testOperator';
