import { selectIsConnected } from '../live';
import type { Unsubscribe } from '../platform';
import { recordSelectors } from '../records';
import type { Operator } from '../store';
import { findAbandonedFile, releasePickedFile } from './pickedFiles';
import { sendUpload } from './sendUpload';
import { removeUpload, uploadEnded, uploadProgressed, uploadsTable, type Upload } from './uploads';

/**
 * Sends queued uploads one at a time while connected and deletes unused local copies, until the
 * returned function is called.
 */
export function startUploadQueue({ store, services }: Operator): Unsubscribe {
  let active: { upload: Upload; abortController: AbortController } | null = null;
  let isStopped = false;
  const launchedAtMs = Date.now();

  /** False once the file is replaced, the slide is deleted or another owner is open. */
  function isCurrent({ mediaSlideId, file }: Upload): boolean {
    const stored = uploadsTable.selectByKey(store.getState(), mediaSlideId);
    return !isStopped && stored?.file.storageKey === file.storageKey;
  }

  async function runUpload(upload: Upload): Promise<void> {
    const { mediaSlideId } = upload;
    active = { upload, abortController: new AbortController() };
    const failure = await sendUpload(services, upload, active.abortController, percent =>
      store.dispatch(uploadProgressed({ mediaSlideId, percent })),
    );
    if (isCurrent(upload)) {
      if (failure === null) {
        store.dispatch(removeUpload(mediaSlideId));
      } else {
        store.dispatch(uploadsTable.setEntry(mediaSlideId, { ...upload, failure }));
      }
    }
    active = null;
    store.dispatch(uploadEnded());
  }

  function advanceQueue(): void {
    const state = store.getState();
    const uploads = Object.values(uploadsTable.selectEntries(state));
    const orphanedUpload = uploads.find(
      upload => recordSelectors.mediaSlides.selectById(state, upload.mediaSlideId) === undefined,
    );
    const abandonedFile = findAbandonedFile(state, launchedAtMs);
    const nextUpload = uploads.find(upload => upload.failure === null);
    if (orphanedUpload !== undefined) {
      store.dispatch(removeUpload(orphanedUpload.mediaSlideId));
    } else if (abandonedFile !== undefined) {
      store.dispatch(releasePickedFile(abandonedFile));
    } else if (active !== null && !isCurrent(active.upload)) {
      active.abortController.abort();
    } else if (active === null && nextUpload !== undefined && selectIsConnected(state)) {
      void runUpload(nextUpload);
    }
  }

  const unsubscribe = store.subscribe(advanceQueue);
  advanceQueue();
  return () => {
    isStopped = true;
    unsubscribe();
    active?.abortController.abort();
  };
}
