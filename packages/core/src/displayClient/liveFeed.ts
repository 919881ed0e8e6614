import type { LiveUpdate } from '../api';
import { applyCaptionLine, type Caption } from '../output/caption';
import { openOutputSocket, type FeedEndReason, type OutputCredentials } from './outputSocket';

export type { FeedEndReason };

const CAPTION_TIMEOUT_MS = 10_000;

export interface FeedState {
  update: LiveUpdate | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  caption: Caption | null;
  /** False until a connection attempt has failed. */
  isOffline: boolean;
}

export const initialFeedState: FeedState = {
  update: null,
  clockOffsetMs: 0,
  caption: null,
  isOffline: false,
};

interface LiveFeedOptions {
  serverUrl: string;
  credentials: OutputCredentials;
  initialState?: FeedState;
  onChange: (state: FeedState) => void;
  onEnd: (reason: FeedEndReason) => void;
}

export interface LiveFeed {
  clearStageMessage: () => void;
  setSoundBlocked: (isSoundBlocked: boolean) => void;
  /** Selects a follower's language. Null selects the original. */
  setLanguage: (language: string | null) => void;
  /** Replaces the connection, which may have died unnoticed while the device was suspended. */
  reconnect: () => void;
  close: () => void;
}

/** Subscribes a display or a follower to its room's live state. */
export function openLiveFeed(options: LiveFeedOptions): LiveFeed {
  const { socket, close } = openOutputSocket(options.serverUrl, options.credentials, reason => {
    clearTimeout(captionTimeout);
    options.onEnd(reason);
  });
  let state = options.initialState ?? initialFeedState;
  // The server may close a connection that emits before it has received its first update.
  let hasUpdateSinceConnect = false;
  let isSoundBlocked = false;
  let selectedLanguage: string | null | undefined;
  let captionTimeout: ReturnType<typeof setTimeout> | undefined;

  function updateState(changes: Partial<FeedState>): void {
    state = { ...state, ...changes };
    options.onChange(state);
  }

  function setStageMessage(stageMessage: string | null): void {
    updateState({ update: state.update && { ...state.update, stageMessage } });
  }

  function emitSettings(): void {
    if (!hasUpdateSinceConnect) {
      return;
    }
    if ('displayToken' in options.credentials) {
      socket.emit('display:status', { soundBlocked: isSoundBlocked });
    } else if (selectedLanguage !== undefined) {
      socket.emit('follower:language', { language: selectedLanguage });
    }
  }

  function handleUpdate(update: LiveUpdate): void {
    const isFirstUpdate = !hasUpdateSinceConnect;
    // The first update may have a lower rev, after the server was restored from a backup.
    if (!isFirstUpdate && state.update && update.rev < state.update.rev) {
      return;
    }
    hasUpdateSinceConnect = true;
    updateState({
      update,
      clockOffsetMs: Date.parse(update.serverTime) - Date.now(),
      caption: update.captionsOn ? state.caption : null,
    });
    if (isFirstUpdate) {
      emitSettings();
    }
  }

  socket.on('live:update', handleUpdate);
  socket.on('stage:message', ({ text }) => setStageMessage(text));
  socket.on('caption:line', line => {
    clearTimeout(captionTimeout);
    captionTimeout = setTimeout(() => updateState({ caption: null }), CAPTION_TIMEOUT_MS);
    updateState({ caption: applyCaptionLine(state.caption, line) });
  });
  socket.on('connect', () => updateState({ isOffline: false }));
  socket.on('connect_error', () => updateState({ isOffline: true }));
  socket.on('disconnect', reason => {
    hasUpdateSinceConnect = false;
    updateState({ isOffline: reason !== 'io client disconnect' });
  });

  return {
    clearStageMessage() {
      if (hasUpdateSinceConnect) {
        // Two stage displays that clear the same message send the same id, and it applies once.
        const id = `clear-stage-message-${state.update?.rev}`;
        socket.emit('live:command', { id, stageMessage: '' }, () => {});
      }
      setStageMessage(null);
    },
    setSoundBlocked(isBlocked) {
      if (isBlocked !== isSoundBlocked) {
        isSoundBlocked = isBlocked;
        emitSettings();
      }
    },
    setLanguage(language) {
      selectedLanguage = language;
      socket.auth = { ...options.credentials, language: language ?? undefined };
      emitSettings();
    },
    reconnect() {
      socket.disconnect().connect();
    },
    close() {
      clearTimeout(captionTimeout);
      close();
    },
  };
}
