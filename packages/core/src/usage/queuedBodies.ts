import type { RootState } from '../store/types';
import { selectPendingWrites } from '../sync/selectors';

/** Returns the bodies of the outbox's requests to `path`. */
export function selectQueuedBodies<Body>(state: RootState, path: string): Body[] {
  return selectPendingWrites(state).flatMap(write =>
    write.type === 'request' && write.path === path ? [write.body as Body] : [],
  );
}
