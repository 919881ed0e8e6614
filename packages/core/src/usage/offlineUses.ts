import type { OfflineSongUse } from '../live';
import { recordSelectors } from '../records';
import type { AppThunk } from '../store/types';
import { writesQueued } from '../sync/outboxSlice';
import { selectPendingWrites } from '../sync/selectors';
import { isRehearsalOn, selectRehearsalUntil } from './rehearsal';
import { createSongUseWrite, listSongUses } from './songUseWrites';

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
    const isQueued = listSongUses(selectPendingWrites(state)).some(
      queued =>
        queued.roomId === roomId &&
        queued.use.songId === songId &&
        formatDay(queued.use.usedAt, room.timeZone) === formatDay(shownAt, room.timeZone),
    );
    if (!isQueued) {
      const { title, author, copyright, ccliNumber } = song;
      const write = createSongUseWrite(roomId, {
        songId,
        title,
        author,
        copyright,
        ccliNumber,
        usedAt: shownAt,
        room: { name: room.name, timeZone: room.timeZone },
      });
      dispatch(writesQueued([write]));
    }
  };
}
