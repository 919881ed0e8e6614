export * from './useDateFormatter';
