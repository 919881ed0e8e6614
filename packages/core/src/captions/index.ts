export { selectMicrophoneLevel, selectTranscript } from './captionsSlice';
export * from './useCaptionControl';
export * from './useCaptionStatus';
export * from './useCaptionStreaming';
export * from './useCaptionSwitch';
