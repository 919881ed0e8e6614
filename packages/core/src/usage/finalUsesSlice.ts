import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SongUse } from '../api';

/** The uses that were unsent when a volunteer's session closed, with the token that can send them. */
export interface FinalUseBatch {
  serverUrl: string;
  token: string;
  uses: SongUse[];
}

const initialState: FinalUseBatch[] = [];

export const finalUsesSlice = createSlice({
  name: 'finalUses',
  initialState,
  reducers: {
    finalUsesQueued: (batches, action: PayloadAction<FinalUseBatch>) => [
      ...batches,
      action.payload,
    ],
    finalUsesSent: (batches, action: PayloadAction<FinalUseBatch>) =>
      batches.filter(batch => batch.token !== action.payload.token),
  },
});

export const { finalUsesQueued, finalUsesSent } = finalUsesSlice.actions;
