import type { SongUse } from '../api';
import type { OfflineSongUse } from '../live';
import { enqueueRequest, recordSelectors } from '../records';
import type { AppThunk } from '../store/types';
import { selectQueuedBodies } from './queuedBodies';
import { isRehearsalOn, selectRehearsalUntil } from './rehearsal';

function formatDay(time: string, timeZone: string): string {
  return new Date(time).toLocaleDateString('en', { timeZone });
}

/** Queues a song's first offline use of the room's day, unless the room is rehearsing. */
export function queueOfflineUse({ roomId, songId, shownAt }: OfflineSongUse): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const room = recordSelectors.rooms.selectById(state, roomId);
    const song = recordSelectors.songs.selectById(state, songId);
    if (!room || !song || isRehearsalOn(selectRehearsalUntil(state, roomId))) {
      return;
    }
    const path = `/rooms/${roomId}/usage-logs`;
    const isQueued = selectQueuedBodies<SongUse>(state, path).some(
      use =>
        use.songId === songId &&
        formatDay(use.usedAt, room.timeZone) === formatDay(shownAt, room.timeZone),
    );
    if (!isQueued) {
      const { title, author, copyright, ccliNumber } = song;
      const body: SongUse = {
        songId,
        title,
        author,
        copyright,
        ccliNumber,
        usedAt: shownAt,
        room: { name: room.name, timeZone: room.timeZone },
      };
      dispatch(enqueueRequest({ method: 'POST', path, body, isAutomatic: true }));
    }
  };
}
