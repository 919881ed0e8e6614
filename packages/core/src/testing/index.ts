export * from './fakePlatform';
export * from './recordBuilders';
