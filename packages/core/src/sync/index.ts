export { changesPulled, writesAcknowledged } from './actions';
export type { FailedWrite, QueuedWrite } from './outboxSlice';
export * from './selectors';
export * from './useFirstSync';
export * from './useUnsentChanges';
