export * from './firstWeekday';
export * from './formatIsoDate';
export * from './formatTimeOfDay';
export * from './useDateFormatter';
