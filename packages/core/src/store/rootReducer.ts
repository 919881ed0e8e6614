import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { liveSlice } from '../live/liveSlice';
import { navigationSlice } from '../live/navigationSlice';
import { recordsReducer } from '../records/recordsReducer';
import { roomSelectionSlice } from '../rooms/roomSelectionSlice';
import { sessionSlice } from '../session/sessionSlice';
import { settingsSlice } from '../settings/settingsSlice';
import { feedSlice } from '../sync/feedSlice';
import { outboxSlice } from '../sync/outboxSlice';
import { ownerClosed, ownerOpened, storageLoaded } from './lifecycleActions';
import { localTablesSlice } from './localTablesSlice';
import { serverApi } from './serverApi';
import { startupSlice } from './startupSlice';

/** A feature adds its slice with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(
  startupSlice,
  sessionSlice,
  settingsSlice,
  { records: recordsReducer },
  outboxSlice,
  feedSlice,
  roomSelectionSlice,
  localTablesSlice,
  liveSlice,
  navigationSlice,
  serverApi,
);

export type RootState = ReturnType<typeof rootReducer>;

function replaceSlices(state: Partial<RootState>, action: UnknownAction): Partial<RootState> {
  if (storageLoaded.match(action)) {
    return { ...state, ...action.payload };
  }
  const { startup, session, settings } = state;
  if (ownerOpened.match(action)) {
    return { startup, session, settings, ...action.payload.data };
  }
  return ownerClosed.match(action) ? { startup, session, settings } : state;
}

/** Wraps `rootReducer` so that no state of one owner outlives a switch to another. */
export function appReducer(state: Partial<RootState> = {}, action: UnknownAction): RootState {
  // `rootReducer` gives each missing slice its initial state.
  return rootReducer(replaceSlices(state, action) as RootState, action);
}
