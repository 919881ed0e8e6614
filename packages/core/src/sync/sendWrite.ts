import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { toRequestError, type SongWriteResult } from '../api';
import { collectionPaths, type AnyRecord } from '../records/collections';
import { createPutWrite, type Write } from '../records/writes';
import type { Acknowledgement } from './actions';

function createEmptyAcknowledgement(write: Write): Acknowledgement {
  return { write, storedWrites: write.type === 'delete' ? [write] : [] };
}

async function sendRequest(
  http: AxiosInstance,
  write: Write,
  config: AxiosRequestConfig,
): Promise<Acknowledgement> {
  if (write.type === 'request') {
    await http.request({ ...config, method: write.method, url: write.path, data: write.body });
    return createEmptyAcknowledgement(write);
  }
  const url = `${collectionPaths[write.collection]}/${write.recordId}`;
  if (write.type === 'delete') {
    await http.delete(url, config);
    return createEmptyAcknowledgement(write);
  }
  if (write.collection !== 'songs') {
    const { data: record } = await http.put<AnyRecord>(url, write.record, config);
    return { write, storedWrites: [{ ...write, record }] };
  }
  const { data: songResult } = await http.put<SongWriteResult>(url, write.record, config);
  const songs = songResult.conflictCopy
    ? [songResult.song, songResult.conflictCopy]
    : [songResult.song];
  return { write, songResult, storedWrites: songs.map(song => createPutWrite('songs', song)) };
}

/** Sends one write. A repeated call with the same `write.id` returns the first call's result. */
export async function sendWrite(
  http: AxiosInstance,
  write: Write,
  signal: AbortSignal,
): Promise<Acknowledgement> {
  try {
    return await sendRequest(http, write, {
      headers: { 'Idempotency-Key': write.id },
      params: { confirmedLiveItemId: write.confirmedLiveItemId },
      signal,
    });
  } catch (error) {
    const { code } = toRequestError(error);
    // Another device has deleted the record or its parent, which makes the write obsolete.
    if (code === 'record_deleted' || (code === 'not_found' && write.type === 'delete')) {
      return createEmptyAcknowledgement(write);
    }
    throw error;
  }
}
