import type { SetlistItem } from '../api';
import { getStyleId, type RecordsState } from '../records/collections';
import { createId } from '../records/createId';
import { applyRecordWrites } from '../records/recordsReducer';
import { createPutWrite, isPutWrite, type Write } from '../records/writes';
import type { OwnerData } from '../store/lifecycleActions';
import { createSongUseWrite, listSongUses } from '../usage/songUseWrites';

/** Returns the records of an owner that is not open, with its pending writes applied. */
export function getVisibleRecords({ records, outbox }: OwnerData): RecordsState {
  return applyRecordWrites(
    records,
    outbox.writes.filter(write => write.type !== 'request'),
  );
}

/** The device has the only copy of a refused song or text slide, so each becomes a new record. */
function copyRefusedContent(failedWrites: Write[]): Write[] {
  return [
    ...failedWrites
      .filter(write => isPutWrite(write, 'songs'))
      .map(({ record }) => createPutWrite('songs', { ...record, id: createId(), version: 0 })),
    ...failedWrites
      .filter(write => isPutWrite(write, 'textSlides'))
      .map(({ record }) => createPutWrite('textSlides', { ...record, id: createId() })),
  ];
}

/**
 * Returns writes that copy `data` to another owner. The copies get fresh ids, because the server
 * may still hold the originals. Media is left out: its files are readable by their owner only.
 */
export function createAdoptionWrites(data: OwnerData): Write[] {
  const records = getVisibleRecords(data);
  const freshIds = new Map<string, string>();

  function getFreshId(originalId: string): string {
    const freshId = freshIds.get(originalId) ?? createId();
    freshIds.set(originalId, freshId);
    return freshId;
  }

  function copyRecord<Value extends { id: string }>(record: Value): Value {
    return { ...record, id: getFreshId(record.id) };
  }

  function copyItems(items: SetlistItem[]): SetlistItem[] {
    return items
      .filter(item => item.kind !== 'media')
      .map(item => ({
        ...copyRecord(item),
        refId: getFreshId(item.refId),
        roomId: item.roomId && getFreshId(item.roomId),
      }));
  }

  return [
    ...Object.values(records.rooms).map(({ id, name, timeZone }) =>
      createPutWrite('rooms', copyRecord({ id, name, timeZone })),
    ),
    ...Object.values(records.songs).map(song =>
      createPutWrite('songs', { ...copyRecord(song), version: 0 }),
    ),
    ...Object.values(records.textSlides).map(slide =>
      createPutWrite('textSlides', copyRecord(slide)),
    ),
    ...Object.values(records.timers).map(timer => createPutWrite('timers', copyRecord(timer))),
    ...copyItems(Object.values(records.setlistItems)).map(item =>
      createPutWrite('setlistItems', item),
    ),
    ...Object.values(records.playlists).map(playlist =>
      createPutWrite('playlists', { ...copyRecord(playlist), items: copyItems(playlist.items) }),
    ),
    ...Object.values(records.styles).map(style => {
      const roomId = getFreshId(style.roomId);
      const bg = style.bg.startsWith('media:') ? '#000000' : style.bg;
      return createPutWrite('styles', { ...style, id: getStyleId(roomId, style.role), roomId, bg });
    }),
    ...listSongUses(data.outbox.writes).map(({ roomId, use }) =>
      createSongUseWrite(getFreshId(roomId), { ...use, songId: getFreshId(use.songId) }),
    ),
    ...copyRefusedContent(data.outbox.failedWrites),
  ];
}
