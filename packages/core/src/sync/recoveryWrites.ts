import type { Song } from '../api';
import { collections, type AnyRecord, type RecordsState } from '../records/collections';
import { createId } from '../records/createId';
import { createPutWrite, type Write } from '../records/writes';

function serializeContent({ version, updatedAt, ownerId, ...content }: Song): string {
  return JSON.stringify(content);
}

function recoverSongEdit(localSong: Song, serverSong: Song): Song | null {
  // The server accepts a version above its own, or stores it as a conflict copy.
  if (localSong.version > serverSong.version) {
    return localSong;
  }
  // An edit made after the restore has reused this version number.
  const hasDiverged =
    localSong.version === serverSong.version &&
    serializeContent(localSong) !== serializeContent(serverSong);
  return hasDiverged ? { ...localSong, id: createId(), version: 0 } : null;
}

/** Returns the uploads that give a server, restored from a backup, what only this device has. */
export function createRecoveryWrites(
  localRecords: RecordsState,
  serverRecords: RecordsState,
  deletedIds: Set<string>,
): Write[] {
  const missingRecordWrites = collections.flatMap(collection =>
    Object.values<AnyRecord>(localRecords[collection])
      .filter(record => !(record.id in serverRecords[collection]) && !deletedIds.has(record.id))
      .map(record => createPutWrite(collection, record)),
  );
  const songEditWrites = Object.values(localRecords.songs).flatMap(localSong => {
    const serverSong = serverRecords.songs[localSong.id];
    const song = serverSong && recoverSongEdit(localSong, serverSong);
    return song ? [createPutWrite('songs', song)] : [];
  });
  return [...songEditWrites, ...missingRecordWrites];
}
