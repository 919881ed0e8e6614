import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { createHttpClient } from '../api';
import { createFeedbackStore } from '../feedback';
import { createOperatorI18n } from '../i18n';
import { addLiveListeners } from '../live/liveListeners';
import { RoomSocket } from '../live/roomSocket';
import { Persistor } from '../persistence/persistor';
import type { Platform } from '../platform';
import { addRoomListeners } from '../rooms/roomListeners';
import { closeSession } from '../session/closeSession';
import { selectServerUrl, selectSession } from '../session/selectors';
import { addSettingsListeners } from '../settings/settingsListeners';
import { SyncEngine } from '../sync/syncEngine';
import { addSyncListeners } from '../sync/syncListeners';
import { addUsageListeners } from '../usage/usageListeners';
import { appReducer } from './rootReducer';
import { serverApi } from './serverApi';
import type { AppDispatch, AppStartListening, RootState, Services, StoreAccess } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** The store and services of one phone app or control panel. */
export interface Operator {
  store: AppStore;
  services: Services;
  /** Adds a listener to the store and returns the function that removes it. */
  startListening: AppStartListening;
}

function createServices(platform: Platform, store: StoreAccess): Services {
  const feedback = createFeedbackStore();
  const i18n = createOperatorI18n(platform.locale);
  const http = createHttpClient({
    getServerUrl: () => selectServerUrl(store.getState()),
    getToken: () => selectSession(store.getState())?.token ?? null,
    getLanguage: () => i18n.language,
    onUnauthorized: () => store.dispatch(closeSession({ isRevoked: true })),
  });
  const persistor = new Persistor(store, platform.storage, () =>
    feedback.showToast({ tone: 'error', message: i18n.t('sync:storageFailed') }),
  );
  const sync = new SyncEngine(store, http, () => persistor.flush());
  return { platform, feedback, i18n, http, persistor, sync, socket: new RoomSocket(store, sync) };
}

/** Creates an operator that neither loads its state nor connects until `startOperator` is called. */
export function createOperator(platform: Platform): Operator {
  const services = createServices(platform, {
    getState: () => store.getState(),
    dispatch: action => store.dispatch(action),
  });
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  const store: AppStore = configureStore({
    reducer: appReducer,
    preloadedState: { startup: { isLoaded: false, defaultServerUrl: platform.defaultServerUrl } },
    middleware: getDefaultMiddleware =>
      // Both development checks traverse the whole library on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(serverApi.middleware),
  });
  // As the first subscriber it sees every state, also when a later subscriber dispatches.
  store.subscribe(() => services.persistor.saveChanges());

  const { startListening } = listeners;
  addSyncListeners(startListening);
  addLiveListeners(startListening);
  addRoomListeners(startListening);
  addSettingsListeners(startListening);
  addUsageListeners(startListening);
  return { store, services, startListening };
}
