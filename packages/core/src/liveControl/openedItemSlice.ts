import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { liveUpdateReceived } from '../live';
import { commandQueued } from '../live/navigationSlice';
import { rootReducer, type RootState } from '../store';

/** The id of the item that the operator opened for viewing, or null to follow the live item. */
const openedItemSlice = createSlice({
  name: 'openedItemId',
  initialState: null as string | null,
  reducers: {
    itemOpened: (_itemId, action: PayloadAction<string | null>) => action.payload,
  },
  extraReducers: builder =>
    builder
      .addCase(commandQueued, (itemId, { payload }) => (payload.command.move ? null : itemId))
      .addCase(liveUpdateReceived, (itemId, { payload }) =>
        payload.itemId === itemId ? null : itemId,
      ),
}).injectInto(rootReducer);

export const { itemOpened } = openedItemSlice.actions;

export function selectOpenedItemId(
  state: RootState & Partial<WithSlice<typeof openedItemSlice>>,
): string | null {
  return state.openedItemId ?? null;
}
