import type { Song } from '../api';
import { collections, type AnyRecord, type RecordsState } from '../records/collections';
import { createId } from '../records/createId';
import { createPutWrite, type Write } from '../records/writes';

function serializeContent({ version, updatedAt, ownerId, ...content }: Song): string {
  return JSON.stringify(content);
}

function recoverSongEdit(localSong: Song, serverSong: Song): Song | null {
  if (
    localSong.updatedAt === serverSong.updatedAt ||
    serializeContent(localSong) === serializeContent(serverSong)
  ) {
    return null;
  }
  // Both times come from the server's clock.
  if (Date.parse(localSong.updatedAt) > Date.parse(serverSong.updatedAt)) {
    return { ...localSong, version: serverSong.version };
  }
  // A later edit without a higher version was made after the restore, so the histories diverged.
  return localSong.version >= serverSong.version
    ? { ...localSong, id: createId(), version: 0 }
    : null;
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
