import { io, type Socket } from 'socket.io-client';
import type { ApiError, CaptionLine, LiveCommand, LiveUpdate } from '../api';
import type { SessionEnd, StageMessage } from '../api';

const RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 2_000;
const CONNECT_TIMEOUT_MS = 8_000;
const finalRefusalCodes = ['unauthorized', 'not_found', 'code_unknown'];

export type OutputCredentials =
  { displayToken: string } | { followCode: string; language?: string };

/** "refused" means that the server does not know the credentials. */
export type FeedEndReason = SessionEnd['reason'] | 'refused';

interface ServerEvents {
  'live:update': (update: LiveUpdate) => void;
  'stage:message': (message: StageMessage) => void;
  'caption:line': (line: CaptionLine) => void;
  'session:end': (end: SessionEnd) => void;
}

interface ClientEvents {
  'live:command': (command: LiveCommand, acknowledge: () => void) => void;
  'follower:language': (payload: { language: string | null }) => void;
  'display:status': (payload: { soundBlocked: boolean }) => void;
}

export interface OutputConnection {
  socket: Socket<ServerEvents, ClientEvents>;
  close: () => void;
}

/** Opens a socket that reconnects until it is closed or the server ends the session. */
export function openOutputSocket(
  serverUrl: string,
  credentials: OutputCredentials,
  onEnd: (reason: FeedEndReason) => void,
): OutputConnection {
  const socket: OutputConnection['socket'] = io(serverUrl, {
    auth: credentials,
    // A congregation's Wi-Fi is often too congested for the displays' short heartbeat timeout.
    query: 'followCode' in credentials ? { heartbeat: 'slow' } : {},
    forceNew: true,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  function close(): void {
    clearTimeout(retryTimeout);
    socket.off();
    socket.disconnect();
  }

  function endSession(reason: FeedEndReason): void {
    close();
    onEnd(reason);
  }

  // Socket.IO does not reconnect by itself after the server refuses or disconnects a client.
  function scheduleRetry(): void {
    clearTimeout(retryTimeout);
    const delayMs =
      RECONNECT_DELAY_MS + Math.random() * (MAX_RECONNECT_DELAY_MS - RECONNECT_DELAY_MS);
    retryTimeout = setTimeout(() => socket.connect(), delayMs);
  }

  socket.on('session:end', ({ reason }) => endSession(reason));
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      scheduleRetry();
    }
  });
  socket.on('connect_error', (error: Error & { data?: ApiError }) => {
    if (error.data && finalRefusalCodes.includes(error.data.code)) {
      endSession('refused');
    } else if (!socket.active) {
      scheduleRetry();
    } else if (error.message === 'timeout') {
      // tryAllTransports covers a rejected WebSocket, but not one that a proxy leaves pending.
      socket.io.opts.transports = ['polling', 'websocket'];
    }
  });

  return { socket, close };
}
