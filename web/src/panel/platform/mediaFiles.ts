import type { LocalMediaFile, MediaFiles } from '@versicle/core/platform';
import { createStore, del, get, set } from 'idb-keyval';
import { openFileDialog } from './fileDialog';

const ACCEPTED_TYPES = 'image/jpeg,image/png,image/webp,image/gif,video/mp4,video/webm';

/** Keeps picked files in IndexedDB, so an upload can be retried after a reload. */
export function createMediaFiles(): MediaFiles {
  const store = createStore('versicle-media', 'files');

  async function readFile({ storageKey }: LocalMediaFile): Promise<File> {
    const file = await get<File>(storageKey, store);
    if (file === undefined) {
      throw new Error(`no media file is stored under storageKey ${storageKey}`);
    }
    return file;
  }

  return {
    async pickFile() {
      const [file] = await openFileDialog({ accept: ACCEPTED_TYPES });
      if (file === undefined) {
        return null;
      }
      const storageKey = `${Date.now()}-${file.name}`;
      await set(storageKey, file, store);
      const kind = file.type.startsWith('video/') ? 'video' : 'image';
      return { storageKey, kind, name: file.name, mimeType: file.type, sizeBytes: file.size };
    },
    getUri: async file => URL.createObjectURL(await readFile(file)),
    appendToForm: async (form, fieldName, file) => form.append(fieldName, await readFile(file)),
    deleteFile: file => del(file.storageKey, store),
  };
}
