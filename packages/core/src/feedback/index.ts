export * from './feedbackStore';
export * from './types';
export * from './useConfirmDiscard';
export * from './useFeedback';
