import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createFeedbackStore } from './feedbackStore';

const options = { title: 'Delete this song?', confirmLabel: 'Delete' };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('resolves a confirmation with the answer', async () => {
  const store = createFeedbackStore();
  const answer = store.confirm(options);

  store.getState().confirmation.resolve(true);

  expect(await answer).toBe(true);
});

test('cancels an open confirmation when another one opens', async () => {
  const store = createFeedbackStore();
  const firstAnswer = store.confirm(options);

  store.confirm({ ...options, title: 'Sign out?' });

  expect(await firstAnswer).toBe(false);
});

test('dismisses a toast after 4 seconds', () => {
  const store = createFeedbackStore();
  store.showToast({ message: 'Saved' });

  vi.advanceTimersByTime(4_000);

  expect(store.getState().toast).toBeNull();
});

test('restarts the timeout when a toast replaces another', () => {
  const store = createFeedbackStore();
  store.showToast({ message: 'Saved' });
  vi.advanceTimersByTime(3_000);

  store.showToast({ message: 'Added' });
  vi.advanceTimersByTime(3_000);

  expect(store.getState().toast).toEqual({ message: 'Added' });
});
