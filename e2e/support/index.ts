export { expect } from '@playwright/test';
export { seedRoom } from '../../dev/harness';
export { demoAccount } from '../../dev/seed/demoAccount';
export { createHymn, hymnTitles } from '../../dev/seed/hymns';
export * from './accessibility';
export * from './fixtures';
export * from './screenshot';
