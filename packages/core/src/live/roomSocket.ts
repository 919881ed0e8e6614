import { io, type Socket } from 'socket.io-client';
import type { CommandAck, DisplayPresence, LiveCommand, LiveUpdate, RequestError } from '../api';
import type { Unsubscribe } from '../platform';
import type { StoreAccess } from '../store/types';
import type { SyncEngine } from '../sync/syncEngine';
import {
  liveUpdateReceived,
  presenceReceived,
  reconnectionTimedOut,
  socketDisconnected,
} from './liveSlice';
import { selectIsConnected, selectLiveUpdate } from './selectors';

const OFFLINE_TIMEOUT_MS = 10_000;
const COMMAND_TIMEOUT_MS = 3_000;
const CONNECT_TIMEOUT_MS = 5_000;
const MAX_RECONNECT_DELAY_MS = 3_000;
/** Longer than the server's ping interval, so that a healthy link never looks stale. */
const STALE_LINK_MS = 3_000;

export interface SocketTarget {
  serverUrl: string;
  roomId: string;
  /** Null while the guest or the room has not reached the server. */
  token: string | null;
}

interface Subscription {
  event: string;
  listener: (payload: never) => void;
}

/** The operator's Socket.IO connection to the current room. */
export class RoomSocket {
  private readonly subscriptions = new Set<Subscription>();
  private socket: Socket | null = null;
  private target: SocketTarget | null = null;
  private offlineTimer: ReturnType<typeof setTimeout> | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private lastPacketAtMs = 0;

  constructor(
    private readonly store: StoreAccess,
    private readonly sync: SyncEngine,
  ) {}

  setTarget(target: SocketTarget | null): void {
    if (target?.roomId !== this.target?.roomId) {
      this.clearOfflineTimer();
    }
    this.target = target;
    this.reconnect();
  }

  /** Replaces the connection at once, without waiting for a heartbeat or a backoff delay. */
  reconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.socket?.off().offAny().disconnect();
    this.socket = null;
    this.store.dispatch(socketDisconnected());
    if (this.target !== null) {
      this.startOfflineTimer(OFFLINE_TIMEOUT_MS);
      this.socket = this.target.token === null ? null : this.openSocket(this.target);
    }
  }

  /** A suspended app runs no timers, so its socket can look connected long after the link died. */
  reconnectIfStale(): void {
    if (!this.socket?.connected || Date.now() - this.lastPacketAtMs > STALE_LINK_MS) {
      this.reconnect();
    }
  }

  /** Listens to a server event, across reconnections and room changes. */
  on<Payload>(event: string, listener: (payload: Payload) => void): Unsubscribe {
    const subscription = { event, listener };
    this.subscriptions.add(subscription);
    return () => this.subscriptions.delete(subscription);
  }

  /** Drops the event while disconnected; socket.io-client would buffer it and send it late. */
  emit(event: string, ...payloads: unknown[]): void {
    this.getReadySocket()?.emit(event, ...payloads);
  }

  /** Rejects with the code "network" while disconnected, or without an acknowledgement in time. */
  async emitWithAck<Ack>(event: string, ...payloads: unknown[]): Promise<Ack> {
    const error: RequestError = { code: 'network', message: `no acknowledgement of ${event}` };
    const socket = this.getReadySocket();
    if (socket === null) {
      throw error;
    }
    return socket
      .timeout(COMMAND_TIMEOUT_MS)
      .emitWithAck(event, ...payloads)
      .catch(() => Promise.reject(error));
  }

  sendCommand(command: LiveCommand): Promise<CommandAck> {
    return this.emitWithAck('live:command', command);
  }

  /** The server accepts events only after it has sent the first state. */
  private getReadySocket(): Socket | null {
    return this.socket?.connected && selectIsConnected(this.store.getState()) ? this.socket : null;
  }

  private openSocket({ serverUrl, roomId, token }: SocketTarget): Socket {
    const socket = io(serverUrl, {
      auth: { token, roomId },
      forceNew: true,
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
      timeout: CONNECT_TIMEOUT_MS,
      reconnectionDelay: 500,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    });
    socket.io.on('ping', () => {
      this.lastPacketAtMs = Date.now();
    });
    socket.onAny((event: string, payload: unknown) => this.notifySubscribers(event, payload));
    socket.on('live:update', (update: LiveUpdate) => this.handleUpdate(update));
    socket.on('display:presence', (presence: DisplayPresence) =>
      this.store.dispatch(presenceReceived(presence)),
    );
    socket.on('records:changed', () => this.sync.requestPull());
    socket.on('connect_error', () => this.retryIfRefused(socket));
    socket.on('disconnect', reason => {
      // An emit that finds the heartbeat expired is buffered although the socket looked connected.
      socket.sendBuffer = [];
      const silenceMs = reason === 'ping timeout' ? Date.now() - this.lastPacketAtMs : 0;
      // After a suspension the silence is long, but the first attempt to reconnect is still due.
      this.startOfflineTimer(Math.max(OFFLINE_TIMEOUT_MS - silenceMs, MAX_RECONNECT_DELAY_MS));
      this.store.dispatch(socketDisconnected());
      this.retryIfRefused(socket);
    });
    return socket;
  }

  private notifySubscribers(event: string, payload: unknown): void {
    this.lastPacketAtMs = Date.now();
    for (const subscription of this.subscriptions) {
      if (subscription.event === event) {
        // Each subscriber declares the payload type of its own event.
        subscription.listener(payload as never);
      }
    }
  }

  private handleUpdate(update: LiveUpdate): void {
    const state = this.store.getState();
    if (!selectIsConnected(state)) {
      // The first state is accepted whatever its rev: a restored backup has a lower one.
      this.clearOfflineTimer();
      this.sync.restart();
    } else if (update.rev < (selectLiveUpdate(state)?.rev ?? 0)) {
      return;
    }
    this.store.dispatch(liveUpdateReceived(update));
  }

  /**
   * socket.io-client does not reconnect after the server refuses or closes the socket. A pull
   * reveals the cause: it gets a 401 for a revoked session, or the deletion of the room.
   */
  private retryIfRefused(socket: Socket): void {
    if (!socket.active) {
      this.sync.requestPull();
      this.reconnectTimer = setTimeout(
        () => this.reconnect(),
        MAX_RECONNECT_DELAY_MS * (0.5 + Math.random() / 2),
      );
    }
  }

  private startOfflineTimer(delayMs: number): void {
    this.offlineTimer ??= setTimeout(() => this.store.dispatch(reconnectionTimedOut()), delayMs);
  }

  private clearOfflineTimer(): void {
    clearTimeout(this.offlineTimer);
    this.offlineTimer = undefined;
  }
}
