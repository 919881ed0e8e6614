import type { Song } from '../api';
import { collections, type AnyRecord, type RecordsState } from '../records/collections';
import { createPutWrite, type Write } from '../records/writes';

export interface Recovery {
  /** Uploads of the records and song edits that this device has and the server lacks. */
  recoveryWrites: Write[];
  /** The songs among them of which the server also has an edit that this device lacks. */
  divergedSongIds: string[];
}

/** Compares edit times, because version numbers repeat after a restore. */
function containsEdit(song: Song, { updatedAt }: Song): boolean {
  return song.updatedAt === updatedAt || (song.ancestorTimes ?? []).includes(updatedAt);
}

/** Finds what only this device has, after the server was restored from a backup. */
export function planRecovery(
  localRecords: RecordsState,
  serverRecords: RecordsState,
  deletedIds: Set<string>,
): Recovery {
  const recovery: Recovery = { recoveryWrites: [], divergedSongIds: [] };
  for (const localSong of Object.values(localRecords.songs)) {
    const serverSong = serverRecords.songs[localSong.id];
    if (serverSong === undefined || containsEdit(serverSong, localSong)) {
      continue;
    }
    recovery.recoveryWrites.push(createPutWrite('songs', localSong));
    if (!containsEdit(localSong, serverSong)) {
      recovery.divergedSongIds.push(localSong.id);
    }
  }
  for (const collection of collections) {
    for (const record of Object.values<AnyRecord>(localRecords[collection])) {
      if (!(record.id in serverRecords[collection]) && !deletedIds.has(record.id)) {
        recovery.recoveryWrites.push(createPutWrite(collection, record));
      }
    }
  }
  return recovery;
}
