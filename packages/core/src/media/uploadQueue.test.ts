import { addDays } from 'date-fns/addDays';
import { expect, onTestFinished, test, vi } from 'vitest';
import { deleteRecord } from '../records';
import { buildMediaSlide, createTestOperator } from '../testing';
import { retainPickedFile } from './pickedFiles';
import { STALL_TIMEOUT_MS } from './sendUpload';
import { startUploadQueue } from './uploadQueue';
import { queueUpload, selectUploadPercent, uploadsTable } from './uploads';

const file = { storageKey: 'a', kind: 'image', name: 'a.png', mimeType: 'image/png', sizeBytes: 9 };

function setUpQueue(options = {}) {
  const mediaSlides = [buildMediaSlide({ id: 'first' }), buildMediaSlide({ id: 'second' })];
  const operator = createTestOperator({ records: { mediaSlides }, liveUpdate: {}, ...options });
  const deleteFile = vi.spyOn(operator.platform.mediaFiles, 'deleteFile');
  onTestFinished(startUploadQueue(operator));
  const getUpload = () => uploadsTable.selectByKey(operator.store.getState(), 'first');
  return { ...operator, deleteFile, getUpload };
}

/** Makes every request wait until it is aborted, and returns their configurations. */
function suspendRequests({ http }) {
  const requests = [];
  http.defaults.adapter = config =>
    new Promise((_resolve, reject) => {
      requests.push(config);
      config.signal.addEventListener('abort', reject);
    });
  return requests;
}

test('deletes the local copy after a successful upload', async () => {
  const { store, deleteFile, getUpload, sentRequests } = setUpQueue({ respond: () => ({}) });

  store.dispatch(queueUpload('first', file));

  await expect.poll(getUpload).toBeUndefined();
  expect(sentRequests).toMatchObject([{ path: '/media', params: { mediaSlideId: 'first' } }]);
  expect(deleteFile).toHaveBeenCalledWith(file);
});

test('starts an upload that was queued offline once connected', async () => {
  const { store, getUpload, receiveLiveUpdate } = setUpQueue({
    liveUpdate: undefined,
    respond: () => ({}),
  });
  store.dispatch(queueUpload('first', file));
  expect(selectUploadPercent(store.getState(), 'first')).toBeNull();

  receiveLiveUpdate();

  await expect.poll(getUpload).toBeUndefined();
});

test.each([
  [undefined, 'interrupted'],
  [{ status: 413, body: { code: 'quota_exceeded', message: '' } }, 'quotaExceeded'],
  [{ status: 415, body: { code: 'unsupported_media', message: '' } }, 'unsupported'],
  [{ status: 507, body: { code: 'storage_full', message: '' } }, 'storageFull'],
])('keeps the file after the response %j and records "%s"', async (response, expected) => {
  const { store, deleteFile, getUpload } = setUpQueue({ respond: () => response });

  store.dispatch(queueUpload('first', file));

  await expect.poll(() => getUpload().failure).toBe(expected);
  expect(deleteFile).not.toHaveBeenCalled();
});

test('continues with the next upload after a failure', async () => {
  const { store, sentRequests } = setUpQueue();

  store.dispatch(queueUpload('first', file));
  store.dispatch(queueUpload('second', { ...file, storageKey: 'b' }));

  await expect
    .poll(() => sentRequests.map(request => request.params.mediaSlideId))
    .toEqual(['first', 'second']);
});

test('reports the progress of the active upload', async () => {
  const { store, services } = setUpQueue();
  const requests = suspendRequests(services);
  store.dispatch(queueUpload('first', file));
  await expect.poll(() => requests).toHaveLength(1);

  requests[0].onUploadProgress({ progress: 0.4 });

  expect(selectUploadPercent(store.getState(), 'first')).toBe(40);
});

test('aborts the upload of a deleted slide and deletes its local copy', async () => {
  const { store, services, deleteFile } = setUpQueue();
  const requests = suspendRequests(services);
  store.dispatch(queueUpload('first', file));
  await expect.poll(() => requests).toHaveLength(1);

  store.dispatch(deleteRecord('mediaSlides', 'first'));

  expect(requests[0].signal.aborted).toBe(true);
  expect(deleteFile).toHaveBeenCalledWith(file);
});

test('sends the new file when a file is replaced during its upload', async () => {
  const { store, services } = setUpQueue();
  const requests = suspendRequests(services);
  store.dispatch(queueUpload('first', file));
  await expect.poll(() => requests).toHaveLength(1);

  store.dispatch(queueUpload('first', { ...file, storageKey: 'b' }));

  await expect.poll(() => requests[1]?.data.get('file')).toBe('b');
});

test('fails an upload that stops making progress', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const { store, services, getUpload } = setUpQueue();
  suspendRequests(services);
  store.dispatch(queueUpload('first', file));

  await vi.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(getUpload().failure).toBe('interrupted');
});

/** Starts a second queue on the same store, as a launch at `time` does. */
function relaunchAt(operator, time) {
  vi.setSystemTime(time);
  onTestFinished(() => void vi.useRealTimers());
  onTestFinished(startUploadQueue(operator));
}

test('deletes a picked file that a killed app left behind', () => {
  const operator = setUpQueue();
  operator.store.dispatch(retainPickedFile(file));

  relaunchAt(operator, addDays(Date.now(), 2));

  expect(operator.deleteFile).toHaveBeenCalledWith(file);
});

test('keeps a recently picked file, which another tab can hold', () => {
  const operator = setUpQueue();
  operator.store.dispatch(retainPickedFile(file));

  relaunchAt(operator, Date.now() + 60_000);

  expect(operator.deleteFile).not.toHaveBeenCalled();
});

test('keeps a picked file that was queued before the app was killed', () => {
  const operator = setUpQueue({ liveUpdate: undefined });
  operator.store.dispatch(retainPickedFile(file));
  operator.store.dispatch(queueUpload('first', file));

  relaunchAt(operator, addDays(Date.now(), 2));

  expect(operator.deleteFile).not.toHaveBeenCalled();
});
