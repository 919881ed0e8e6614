import type { LiveUpdate } from '../api';
import type { PendingPairing } from '../output';

/** Persists one string across restarts. */
export interface DisplayStorage {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
}

/** What a display needs to resume after a power cut, even without a network. */
export interface DisplaySession {
  token: string;
  /** Null once an operator has claimed the display. */
  pairing: PendingPairing | null;
  update: LiveUpdate | null;
}

/** A stage message has expired by the next start, and a stream must not show a stale slide. */
function removeTransientState(update: LiveUpdate): LiveUpdate {
  const blanked = update.blanked || update.role === 'stream';
  return { ...update, stageMessage: null, playsSound: false, blanked };
}

/** Returns null if `storage` is empty, corrupt or unavailable. */
export async function loadSession(storage: DisplayStorage): Promise<DisplaySession | null> {
  try {
    const session: DisplaySession | null = JSON.parse((await storage.read()) ?? 'null');
    if (typeof session?.token !== 'string') {
      return null;
    }
    return { ...session, update: session.update && removeTransientState(session.update) };
  } catch {
    return null;
  }
}

export async function saveSession(
  storage: DisplayStorage,
  session: DisplaySession | null,
): Promise<void> {
  try {
    await storage.write(JSON.stringify(session));
  } catch (error) {
    // The display keeps working without storage; it only has to pair again after a restart.
    console.warn('failed to persist the display session', error);
  }
}
