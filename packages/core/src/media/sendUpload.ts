import { toRequestError } from '../api';
import type { Services } from '../store';
import type { Upload, UploadFailure } from './uploads';

/** Replaces the request timeout, which a large file on a slow connection would exceed. */
export const STALL_TIMEOUT_MS = 60_000;

const FAILURES_BY_ERROR_CODE: Record<string, UploadFailure> = {
  unsupported_media: 'unsupported',
  limit_exceeded: 'tooLarge',
  quota_exceeded: 'quotaExceeded',
  storage_full: 'storageFull',
  unknown: 'unreadable',
};

/** Sends the slide and then its file. Resolves to null on success and never rejects. */
export async function sendUpload(
  { http, platform, sync }: Services,
  { mediaSlideId, file }: Upload,
  abortController: AbortController,
  onProgress: (percent: number) => void,
): Promise<UploadFailure | null> {
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function reportProgress(fraction = 0): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => abortController.abort(), STALL_TIMEOUT_MS);
    onProgress(Math.floor(fraction * 100));
  }

  try {
    reportProgress();
    await sync.waitForRecords([mediaSlideId]);
    const form = new FormData();
    await platform.mediaFiles.appendToForm(form, 'file', file);
    await http.post('/media', form, {
      params: { mediaSlideId },
      // Without it, axios on React Native labels the form as URL-encoded.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: abortController.signal,
      onUploadProgress: event => reportProgress(event.progress),
    });
    // The local copy stays visible until the new storagePath arrives. A failed pull retries itself.
    await sync.waitForSync().catch(() => undefined);
    return null;
  } catch (error) {
    return FAILURES_BY_ERROR_CODE[toRequestError(error).code] ?? 'interrupted';
  } finally {
    clearTimeout(stallTimer);
  }
}
