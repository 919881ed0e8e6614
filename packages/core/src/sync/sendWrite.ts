import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { toRequestError, type SongWriteResult } from '../api';
import { collectionPaths, type AnyRecord } from '../records/collections';
import { createPutWrite, type Write } from '../records/writes';
import type { Acknowledgement } from './actions';

function buildRequest(write: Write): Pick<AxiosRequestConfig, 'method' | 'url' | 'data'> {
  if (write.type === 'request') {
    return { method: write.method, url: write.path, data: write.body };
  }
  const url = `${collectionPaths[write.collection]}/${write.recordId}`;
  return write.type === 'put'
    ? { method: 'PUT', url, data: write.record }
    : { method: 'DELETE', url };
}

function parseResponse(write: Write, response: AxiosResponse): Acknowledgement {
  if (write.type !== 'put') {
    return { write, storedWrites: write.type === 'delete' ? [write] : [] };
  }
  if (write.collection !== 'songs') {
    return { write, storedWrites: [{ ...write, record: response.data as AnyRecord }] };
  }
  const songResult = response.data as SongWriteResult;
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
    const response = await http.request({
      ...buildRequest(write),
      headers: { 'Idempotency-Key': write.id },
      params: { confirmedLiveItemId: write.confirmedLiveItemId },
      signal,
    });
    return parseResponse(write, response);
  } catch (error) {
    const { code } = toRequestError(error);
    // Another device has deleted the record or its parent, which makes the write obsolete.
    if (code === 'record_deleted' || (code === 'not_found' && write.type === 'delete')) {
      return { write, storedWrites: write.type === 'delete' ? [write] : [] };
    }
    throw error;
  }
}
