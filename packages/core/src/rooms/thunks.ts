import type { Room } from '../api';
import { createId, saveRecord } from '../records';
import type { AppThunk } from '../store/types';
import { roomOpened } from './roomSelectionSlice';

export function openRoom(roomId: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().roomSelection.currentRoomId !== roomId) {
      dispatch(roomOpened(roomId));
    }
  };
}

/** Creates a room in the device's time zone and opens it. */
export function createRoom(name: string): AppThunk<Room> {
  return dispatch => {
    const room: Room = {
      id: createId(),
      name,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
    dispatch(saveRecord('rooms', room));
    dispatch(openRoom(room.id));
    return room;
  };
}
