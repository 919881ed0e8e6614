import type { CaptionLine, CaptionStatus } from '../api';
import type { Unsubscribe } from '../platform';
import type { Operator } from '../store';
import { captionsReset, lineReceived, streamStateChanged } from './captionsSlice';

/** The server repeats a stream's status every second, so silence means that the stream has ended. */
const STATUS_TIMEOUT_MS = 4_000;

/** Stores the current room's caption events. The returned function discards all caption state. */
export function startCaptionFeed({ store, services: { socket } }: Operator): Unsubscribe {
  let statusTimer: ReturnType<typeof setTimeout> | undefined;
  const subscriptions = [
    socket.on<CaptionLine>('caption:line', line => store.dispatch(lineReceived(line))),
    socket.on<CaptionStatus>('caption:status', ({ state }) => {
      store.dispatch(streamStateChanged(state));
      clearTimeout(statusTimer);
      statusTimer = setTimeout(
        () => store.dispatch(streamStateChanged('stopped')),
        STATUS_TIMEOUT_MS,
      );
    }),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(statusTimer);
    store.dispatch(captionsReset());
  };
}
