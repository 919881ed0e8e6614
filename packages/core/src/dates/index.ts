export * from './formatTimeOfDay';
export * from './useDateFormatter';
