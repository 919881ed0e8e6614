import { shallowEqual } from 'react-redux';
import type { SocketTarget } from '../live/roomSocket';
import type { Unsubscribe } from '../platform';
import { selectCurrentRoomId, selectServerUrl } from '../session/selectors';
import { startFinalUseSender } from '../usage/finalUses';
import type { AppStore, Operator } from './createOperator';
import { serverApi } from './serverApi';
import type { RootState } from './types';

/** Calls `onChange` now, and whenever the selected value is no longer shallowly equal. */
function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void,
): Unsubscribe {
  let value = selectValue(store.getState());
  onChange(value);
  return store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (!shallowEqual(value, nextValue)) {
      value = nextValue;
      onChange(value);
    }
  });
}

function selectSyncTarget(state: RootState): { ownerId: string | null; serverUrl: string } {
  return { ownerId: state.session.ownerId, serverUrl: selectServerUrl(state) };
}

function selectSocketTarget(state: RootState): SocketTarget | null {
  const roomId = selectCurrentRoomId(state);
  if (roomId === null) {
    return null;
  }
  const isRoomOnServer = roomId in state.records.rooms;
  return {
    serverUrl: selectServerUrl(state),
    roomId,
    token: isRoomOnServer ? (state.session.auth?.token ?? null) : null,
  };
}

function connectServices({ store, services }: Operator): Unsubscribe[] {
  const { platform, socket, sync } = services;
  return [
    observeStore(store, selectSyncTarget, ({ ownerId }) => {
      sync.stop();
      store.dispatch(serverApi.util.resetApiState());
      if (ownerId !== null) {
        sync.start();
      }
    }),
    observeStore(store, selectSocketTarget, target => socket.setTarget(target)),
    platform.connectivity.onChange(isConnected => {
      if (isConnected) {
        socket.reconnectIfStale();
        sync.requestPull();
      } else {
        // The server may be on this very device, so the socket finds out for itself.
        socket.reconnect();
      }
    }),
    platform.appLifecycle.onChange(isForeground => {
      if (isForeground) {
        socket.reconnectIfStale();
        sync.requestPull();
      }
    }),
    () => sync.stop(),
    () => socket.setTarget(null),
  ];
}

/** Loads the stored state, then syncs and connects until the result is called. */
export function startOperator(operator: Operator): Unsubscribe {
  const { services } = operator;
  const subscriptions: Unsubscribe[] = [];
  const abortController = new AbortController();
  void services.persistor.load(abortController.signal).then(() => {
    if (!abortController.signal.aborted) {
      subscriptions.push(...connectServices(operator), startFinalUseSender(operator));
    }
  });
  return () => {
    abortController.abort();
    subscriptions.forEach(unsubscribe => unsubscribe());
    services.feedback.dismissToast();
  };
}
