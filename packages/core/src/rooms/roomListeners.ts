import { selectAppPhase, selectCurrentRoom } from '../session/selectors';
import type { AppStartListening } from '../store/types';
import { selectRoomsByLastUse } from './selectors';
import { openRoom } from './thunks';

/** Opens the last used room after a first sync, and when the current room is deleted. */
export function addRoomListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state) =>
      selectAppPhase(state) === 'ready' && selectCurrentRoom(state) === null,
    effect(_action, { dispatch, getState }) {
      const [room] = selectRoomsByLastUse(getState());
      if (room !== undefined) {
        dispatch(openRoom(room.id));
      }
    },
  });
}
