import { addHours } from 'date-fns/addHours';
import type { Rehearsal } from '../api';
import { enqueueRequest, recordSelectors } from '../records';
import { defineLocalTable } from '../store/localTable';
import type { AppThunk, RootState } from '../store/types';
import { selectPendingWrites } from '../sync/selectors';

const REHEARSAL_DURATION_HOURS = 3;

/** This device's switches by room id, until the change feed has delivered their result. */
const unconfirmedRehearsals = defineLocalTable<Rehearsal>('unconfirmedRehearsals');

function getRehearsalPath(roomId: string): string {
  return `/rooms/${roomId}/rehearsal`;
}

function selectIsSwitchPending(state: RootState, roomId: string): boolean {
  return selectPendingWrites(state).some(
    write => write.type === 'request' && write.path === getRehearsalPath(roomId),
  );
}

/** The end of the room's latest rehearsal, which may have passed. */
export function selectRehearsalUntil(state: RootState, roomId: string): string | null {
  const unconfirmed = unconfirmedRehearsals.selectByKey(state, roomId);
  return unconfirmed
    ? unconfirmed.until
    : (recordSelectors.rooms.selectById(state, roomId)?.rehearsalUntil ?? null);
}

export function isRehearsalOn(until: string | null): boolean {
  return until !== null && Date.now() < Date.parse(until);
}

export function switchRehearsal(roomId: string, isOn: boolean): AppThunk {
  return dispatch => {
    const until = isOn ? addHours(Date.now(), REHEARSAL_DURATION_HOURS).toISOString() : null;
    dispatch(unconfirmedRehearsals.setEntry(roomId, { until }));
    dispatch(enqueueRequest({ method: 'PUT', path: getRehearsalPath(roomId), body: { until } }));
  };
}

/** Call it after a complete pull, when the rooms reflect every switch that has left the outbox. */
export function removeConfirmedRehearsals(): AppThunk {
  return (dispatch, getState) => {
    for (const roomId of Object.keys(unconfirmedRehearsals.selectEntries(getState()))) {
      if (!selectIsSwitchPending(getState(), roomId)) {
        dispatch(unconfirmedRehearsals.removeEntry(roomId));
      }
    }
  };
}
