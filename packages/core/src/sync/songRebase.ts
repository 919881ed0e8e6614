import type { Song, SongWriteResult } from '../api';
import { isPutWrite, type Write } from '../records/writes';

/** A run of versions of one song that this device wrote, with no other device's write between. */
export interface VersionRange {
  baseVersion: number;
  latestVersion: number;
}

export function extendVersionRange(
  range: VersionRange | undefined,
  sentSong: Song,
  storedSong: Song,
): VersionRange {
  const isContiguous = range?.latestVersion === sentSong.version;
  return {
    baseVersion: isContiguous ? range.baseVersion : sentSong.version,
    latestVersion: storedSong.version,
  };
}

/** Moves a song write past this device's own acknowledged writes, which it cannot conflict with. */
export function rebaseSongWrite<Entry extends Write>(
  write: Entry,
  ownVersions: Record<string, VersionRange>,
): Entry {
  if (!isPutWrite(write, 'songs')) {
    return write;
  }
  const range = ownVersions[write.recordId];
  const { version } = write.record;
  if (range === undefined || version < range.baseVersion || version >= range.latestVersion) {
    return write;
  }
  return { ...write, record: { ...write.record, version: range.latestVersion } };
}

/** Makes the server store a write to one of `songIds` as a conflict copy: no song has version 0. */
export function markSongConflict<Entry extends Write>(write: Entry, songIds: string[]): Entry {
  return isPutWrite(write, 'songs') && songIds.includes(write.recordId)
    ? { ...write, record: { ...write.record, version: 0 } }
    : write;
}

/** Sends a later edit of `sentSong` to its conflict copy, so that one conflict makes one copy. */
export function redirectSongWrite<Entry extends Write>(
  write: Entry,
  sentSong: Song,
  conflictCopy: NonNullable<SongWriteResult['conflictCopy']>,
): Entry {
  if (
    !isPutWrite(write, 'songs') ||
    write.recordId !== sentSong.id ||
    write.record.version !== sentSong.version
  ) {
    return write;
  }
  const { id, version } = conflictCopy;
  const title = write.record.title === sentSong.title ? conflictCopy.title : write.record.title;
  return { ...write, recordId: id, record: { ...write.record, id, version, title } };
}
