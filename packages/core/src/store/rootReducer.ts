import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { liveSlice } from '../live/liveSlice';
import { navigationSlice } from '../live/navigationSlice';
import { recordsReducer } from '../records/recordsReducer';
import { roomSelectionSlice } from '../rooms/roomSelectionSlice';
import { sessionSlice } from '../session/sessionSlice';
import { settingsSlice } from '../settings/settingsSlice';
import { feedSlice } from '../sync/feedSlice';
import { outboxSlice } from '../sync/outboxSlice';
import { finalUsesSlice } from '../usage/finalUsesSlice';
import { ownerClosed, ownerOpened, storageLoaded } from './lifecycleActions';
import { localTablesSlice } from './localTablesSlice';
import { serverApi } from './serverApi';
import { startupSlice } from './startupSlice';

/** A feature adds its slice with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(
  startupSlice,
  sessionSlice,
  settingsSlice,
  finalUsesSlice,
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
  const { startup, session, settings, finalUses } = state;
  const deviceSlices = { startup, session, settings, finalUses };
  if (ownerOpened.match(action)) {
    return { ...deviceSlices, ...action.payload.data };
  }
  return ownerClosed.match(action) ? deviceSlices : state;
}

/** Wraps `rootReducer` so that no state of one owner outlives a switch to another. */
export function appReducer(state: Partial<RootState> = {}, action: UnknownAction): RootState {
  // `rootReducer` gives each missing slice its initial state.
  return rootReducer(replaceSlices(state, action) as RootState, action);
}
