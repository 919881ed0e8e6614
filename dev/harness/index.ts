export * from './apiClient';
export * from './database';
export * from './environment';
export * from './previewServer';
export * from './serverProcess';
export * from './smtpSink';
export * from './testServer';
export * from './waitUntil';
