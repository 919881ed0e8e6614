export { changesPulled, writesAcknowledged } from './actions';
export * from './selectors';
export * from './useFirstSync';
export * from './useUnsentChanges';
