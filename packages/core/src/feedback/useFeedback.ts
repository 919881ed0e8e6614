import { createContext, useContext, useSyncExternalStore } from 'react';
import type { FeedbackStore } from './feedbackStore';
import type { Feedback, FeedbackState } from './types';

export const FeedbackContext = createContext<FeedbackStore | null>(null);

function useFeedbackStore(): FeedbackStore {
  const store = useContext(FeedbackContext);
  if (store === null) {
    throw new Error('useFeedback requires a FeedbackContext provider');
  }
  return store;
}

/** Lets screen logic ask for a confirmation or show a toast, on the phone and in the panel. */
export function useFeedback(): Feedback {
  return useFeedbackStore();
}

/** Returns what an app's dialog and toast hosts must render. */
export function useFeedbackState(): FeedbackState & Pick<FeedbackStore, 'dismissToast'> {
  const { subscribe, getState, dismissToast } = useFeedbackStore();
  return { ...useSyncExternalStore(subscribe, getState), dismissToast };
}
