import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface RoomSelectionState {
  currentRoomId: string | null;
}

const initialState: RoomSelectionState = { currentRoomId: null };

export const roomSelectionSlice = createSlice({
  name: 'roomSelection',
  initialState,
  reducers: {
    roomOpened(state, action: PayloadAction<string>) {
      state.currentRoomId = action.payload;
    },
  },
});

export const { roomOpened } = roomSelectionSlice.actions;
