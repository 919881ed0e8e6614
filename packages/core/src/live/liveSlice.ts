import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DisplayPresence, LiveUpdate } from '../api';
import { roomOpened } from '../rooms/roomSelectionSlice';

export type ConnectionStatus = 'connected' | 'reconnecting' | 'offline';

export interface LiveState {
  connectionStatus: ConnectionStatus;
  update: LiveUpdate | null;
  /** The server's clock minus this device's clock. */
  clockOffsetMs: number;
  presence: DisplayPresence;
}

const initialState: LiveState = {
  connectionStatus: 'reconnecting',
  update: null,
  clockOffsetMs: 0,
  presence: { displays: [], followerCount: 0, followerLanguages: {} },
};

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    liveUpdateReceived: {
      prepare: (update: LiveUpdate) => ({ payload: update, meta: { receivedAtMs: Date.now() } }),
      reducer(state, action: PayloadAction<LiveUpdate, string, { receivedAtMs: number }>) {
        state.connectionStatus = 'connected';
        state.update = action.payload;
        state.clockOffsetMs = Date.parse(action.payload.serverTime) - action.meta.receivedAtMs;
      },
    },
    presenceReceived(state, action: PayloadAction<DisplayPresence>) {
      state.presence = action.payload;
    },
    socketDisconnected(state) {
      if (state.connectionStatus === 'connected') {
        state.connectionStatus = 'reconnecting';
      }
    },
    reconnectionTimedOut(state) {
      state.connectionStatus = 'offline';
    },
  },
  extraReducers: builder => builder.addCase(roomOpened, () => initialState),
});

export const { liveUpdateReceived, presenceReceived, socketDisconnected, reconnectionTimedOut } =
  liveSlice.actions;
