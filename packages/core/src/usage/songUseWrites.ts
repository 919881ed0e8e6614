import type { SongUse } from '../api';
import { createId } from '../records/createId';
import type { RequestWrite, Write } from '../records/writes';

const PATH_PATTERN = /^\/rooms\/([^/]+)\/usage-logs$/;

export interface QueuedSongUse {
  writeId: string;
  roomId: string;
  use: SongUse;
}

export function createSongUseWrite(roomId: string, use: SongUse): RequestWrite {
  const path = `/rooms/${roomId}/usage-logs`;
  return { id: createId(), type: 'request', method: 'POST', path, body: use, isAutomatic: true };
}

/** Returns the content of each of `writes` that `createSongUseWrite` made. */
export function listSongUses(writes: Write[]): QueuedSongUse[] {
  return writes
    .filter(write => write.type === 'request')
    .flatMap(({ id, path, body }) => {
      const roomId = PATH_PATTERN.exec(path)?.[1];
      // The outbox stores bodies untyped; the path determines the type.
      return roomId === undefined ? [] : [{ writeId: id, roomId, use: body as SongUse }];
    });
}
