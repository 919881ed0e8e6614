import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PadChange, PadState } from '../api';
import { selectLivePosition, selectLiveUpdate } from '../live';
import { selectCurrentRoomId } from '../session';
import { selectSetlistEntries } from '../setlist';
import { rootReducer, type RootState } from '../store';

/** The server's defaults, for a room that has not connected yet. */
const DEFAULT_PAD: PadState = {
  key: null,
  playing: false,
  fadeSec: 4,
  volume: 0.7,
  deviceId: null,
};

interface LocalPadState {
  /** Not persisted, so that opening the app never starts a pad that was left on. */
  deviceId: string | null;
  roomId: string | null;
  /** Applies on this device at once, so the pad can be started and stopped offline. */
  unsentChange: PadChange | null;
}

const initialState: LocalPadState = { deviceId: null, roomId: null, unsentChange: null };

const localPadSlice = createSlice({
  name: 'localPad',
  initialState,
  reducers: {
    padChanged(
      state,
      { payload: { roomId, change } }: PayloadAction<{ roomId: string | null; change: PadChange }>,
    ) {
      state.unsentChange = { ...(state.roomId === roomId && state.unsentChange), ...change };
      state.deviceId = change.deviceId ?? state.deviceId;
      state.roomId = roomId;
    },
    padChangeSent(state) {
      state.unsentChange = null;
    },
  },
});
const selectLocalPad = rootReducer.inject(localPadSlice).selector(state => state.localPad);

export const { padChanged, padChangeSent } = localPadSlice.actions;

export function selectUnsentPadChange(state: RootState): PadChange | null {
  const { roomId, unsentChange } = selectLocalPad(state);
  return roomId === selectCurrentRoomId(state) ? unsentChange : null;
}

/** Other kinds of item keep the last song's key. Offline, that is taken from the setlist's order. */
function selectPadKey(state: RootState): string | null {
  const position = selectLivePosition(state);
  const entries = selectSetlistEntries(state);
  const liveIndex = entries.findIndex(entry => entry.item.id === position?.itemId);
  const firstIndex = position?.status === 'notSent' ? 0 : liveIndex;
  const songEntry = entries
    .slice(firstIndex, liveIndex + 1)
    .filter(entry => entry.song)
    .at(-1);
  return (songEntry ? songEntry.key : selectLiveUpdate(state)?.pad.key) || null;
}

export interface Pad extends PadState {
  isOnThisDevice: boolean;
}

/** Returns a new object on each call. */
export function selectPad(state: RootState): Pad {
  const pad = { ...(selectLiveUpdate(state)?.pad ?? DEFAULT_PAD), ...selectUnsentPadChange(state) };
  const { deviceId } = selectLocalPad(state);
  const isOnThisDevice = pad.playing && deviceId !== null && pad.deviceId === deviceId;
  return { ...pad, key: selectPadKey(state), isOnThisDevice };
}
