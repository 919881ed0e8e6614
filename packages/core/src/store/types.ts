import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { i18n as I18n } from 'i18next';
import type { FeedbackStore } from '../feedback';
import type { RoomSocket } from '../live/roomSocket';
import type { Persistor } from '../persistence/persistor';
import type { Platform } from '../platform';
import type { SyncEngine } from '../sync/syncEngine';
import type { RootState } from './rootReducer';

export type { RootState };

/** The extra argument of thunks and listeners. */
export interface Services {
  platform: Platform;
  feedback: FeedbackStore;
  i18n: I18n;
  /** Adds the server address and the session token to each request. */
  http: AxiosInstance;
  socket: RoomSocket;
  sync: SyncEngine;
  persistor: Persistor;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, Services>;

export interface StoreAccess {
  getState: () => RootState;
  dispatch: (action: UnknownAction | AppThunk) => void;
}
