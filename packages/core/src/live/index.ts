export { sendLiveCommand, toggleBlank } from './commands';
export {
  liveUpdateReceived,
  reconnectionTimedOut,
  socketDisconnected,
  type ConnectionStatus,
} from './liveSlice';
export type { BlankMode } from './navigationSlice';
export { songShownOffline, type OfflineSongUse } from './offlineUsage';
export * from './selectors';
export { selectCanStep, showSlide, stepSlide, type StepDirection } from './slideNavigation';
