import type { Display } from '../api';
import type { OutputState, PendingPairing } from '../output';
import { createPairingCode, deleteOwnDisplay, redeemDisplayCode } from './displayApi';
import { loadSession, saveSession } from './displaySession';
import type { DisplaySession, DisplayStorage } from './displaySession';
import { initialFeedState, openLiveFeed, type FeedState, type LiveFeed } from './liveFeed';

const PAIRING_RETRY_DELAY_MS = 5_000;
const PAIRING_CODE_LIFETIME_MS = 10 * 60_000;

export type DisplayState =
  /** The role is not known yet. The display may be on air, so it draws nothing. */
  | { phase: 'connecting' }
  /** `pairing` is null while the server is unreachable. */
  | { phase: 'pairing'; pairing: PendingPairing | null }
  | { phase: 'paired'; output: OutputState }
  /** An unpaired browser that may be on air. It draws nothing until startPairing is called. */
  | { phase: 'revoked' };

export interface DisplayClientOptions {
  serverUrl: string;
  kind: Display['kind'];
  storage: DisplayStorage;
  /** The token of a browser link. It applies while `storage` is empty. */
  linkToken?: string;
}

export interface DisplayClient {
  getState: () => DisplayState;
  subscribe: (listener: () => void) => () => void;
  start: () => Promise<void>;
  stop: () => void;
  /** Discards the current token and requests a new pairing code. */
  startPairing: () => Promise<void>;
  /** Pairs with the short code of a browser link. Rejects with a DisplayApiError. */
  redeemCode: (code: string) => Promise<void>;
  /** Removes this display from its room. Rejects with a DisplayApiError. */
  unpair: () => Promise<void>;
  clearStageMessage: () => void;
  setSoundBlocked: (isSoundBlocked: boolean) => void;
}

/** Creates the pairing and live-state client of a browser display or a TV. */
export function createDisplayClient(options: DisplayClientOptions): DisplayClient {
  const { serverUrl, kind, storage, linkToken } = options;
  const listeners = new Set<() => void>();
  let state: DisplayState = { phase: 'connecting' };
  let session: DisplaySession | null = null;
  let feed: LiveFeed | null = null;
  let pairingTimeout: ReturnType<typeof setTimeout> | undefined;
  // Incremented by stop(), so that an asynchronous step can detect that it is obsolete.
  let generation = 0;

  function setState(nextState: DisplayState): void {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  function setSession(nextSession: DisplaySession | null): void {
    session = nextSession;
    void saveSession(storage, nextSession);
  }

  function stop(): void {
    generation += 1;
    clearTimeout(pairingTimeout);
    feed?.close();
    feed = null;
  }

  function handleFeedChange({ update, ...feedState }: FeedState): void {
    if (update) {
      clearTimeout(pairingTimeout);
      setState({ phase: 'paired', output: { ...feedState, update, serverUrl } });
      if (session && session.update !== update) {
        setSession({ token: session.token, pairing: null, update });
      }
    } else if (session?.pairing) {
      setState({ phase: 'pairing', pairing: feedState.isOffline ? null : session.pairing });
    } else {
      setState({ phase: 'connecting' });
    }
  }

  function handleFeedEnd(): void {
    const role = session?.update?.role ?? 'stream';
    const mayBeOnAir = kind === 'browser' && !session?.pairing && role === 'stream';
    if (session && mayBeOnAir) {
      setSession({ ...session, update: null });
      setState({ phase: 'revoked' });
    } else {
      void startPairing();
    }
  }

  function openSession(nextSession: DisplaySession): void {
    stop();
    setSession(nextSession);
    if (nextSession.pairing) {
      // The cap covers a TV whose clock was reset by a power cut.
      const remainingMs = nextSession.pairing.expiresAtMs - Date.now();
      pairingTimeout = setTimeout(startPairing, Math.min(remainingMs, PAIRING_CODE_LIFETIME_MS));
    }
    const initialState = { ...initialFeedState, update: nextSession.update };
    feed = openLiveFeed({
      serverUrl,
      credentials: { displayToken: nextSession.token },
      initialState,
      onChange: handleFeedChange,
      onEnd: handleFeedEnd,
    });
    handleFeedChange(initialState);
  }

  async function startPairing(): Promise<void> {
    stop();
    setSession(null);
    const startGeneration = generation;
    const response = await createPairingCode(serverUrl, kind).catch(() => null);
    if (generation !== startGeneration) {
      return;
    }
    if (response === null) {
      setState({ phase: 'pairing', pairing: null });
      pairingTimeout = setTimeout(startPairing, PAIRING_RETRY_DELAY_MS);
      return;
    }
    const { code, url, expiresInSec, displayToken } = response;
    const pairing = { code, url, expiresAtMs: Date.now() + expiresInSec * 1000 };
    openSession({ token: displayToken, pairing, update: null });
  }

  async function start(): Promise<void> {
    const startGeneration = generation;
    const storedSession = await loadSession(storage);
    if (generation !== startGeneration) {
      return;
    }
    if (storedSession) {
      openSession(storedSession);
    } else if (linkToken) {
      openSession({ token: linkToken, pairing: null, update: null });
    } else {
      await startPairing();
    }
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start,
    stop,
    startPairing,
    async redeemCode(code) {
      const { displayToken } = await redeemDisplayCode(serverUrl, code);
      openSession({ token: displayToken, pairing: null, update: null });
    },
    async unpair() {
      if (session) {
        await deleteOwnDisplay(serverUrl, session.token);
      }
      // The server's session:end event may have started the pairing already.
      if (session?.pairing === null) {
        await startPairing();
      }
    },
    clearStageMessage: () => feed?.clearStageMessage(),
    setSoundBlocked: isSoundBlocked => feed?.setSoundBlocked(isSoundBlocked),
  };
}
