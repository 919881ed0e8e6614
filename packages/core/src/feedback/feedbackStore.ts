import type { ConfirmationOptions, Feedback, FeedbackState, Toast } from './types';

const TOAST_DURATION_MS = 4_000;
const LONG_TOAST_DURATION_MS = 8_000;

export interface FeedbackStore extends Feedback {
  dismissToast: () => void;
  getState: () => FeedbackState;
  subscribe: (listener: () => void) => () => void;
}

/** Holds the visible dialog and toast. They contain callbacks, so they stay outside Redux. */
export function createFeedbackStore(): FeedbackStore {
  const listeners = new Set<() => void>();
  let state: FeedbackState = { confirmation: null, toast: null };
  let toastTimer: ReturnType<typeof setTimeout> | undefined;

  function updateState(changes: Partial<FeedbackState>): void {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function confirm(options: ConfirmationOptions): Promise<boolean> {
    state.confirmation?.resolve(false);
    return new Promise(resolvePromise => {
      function resolve(isConfirmed: boolean): void {
        updateState({ confirmation: null });
        resolvePromise(isConfirmed);
      }
      updateState({ confirmation: { ...options, resolve } });
    });
  }

  function dismissToast(): void {
    clearTimeout(toastTimer);
    updateState({ toast: null });
  }

  function showToast(toast: Toast): void {
    const isLong = toast.action !== undefined || toast.tone === 'error';
    clearTimeout(toastTimer);
    toastTimer = setTimeout(dismissToast, isLong ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS);
    updateState({ toast });
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { confirm, showToast, dismissToast, subscribe, getState: () => state };
}
