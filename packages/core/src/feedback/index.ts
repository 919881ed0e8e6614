export * from './feedbackStore';
export * from './types';
export * from './useFeedback';
