import { supportedMimeTypes, type LocalMediaFile, type MediaFiles } from '@versicle/core/platform';
import { createStore, del, get, set } from 'idb-keyval';
import { openFileDialog } from './fileDialog';

/** Keeps picked files in IndexedDB, so an upload can be retried after a reload. */
export function createMediaFiles(): MediaFiles {
  const store = createStore('versicle-media', 'files');

  const objectUrlsByStorageKey = new Map<string, string>();

  async function readFile({ storageKey }: LocalMediaFile): Promise<File> {
    const file = await get<File>(storageKey, store);
    if (file === undefined) {
      throw new Error(`no media file is stored under storageKey ${storageKey}`);
    }
    return file;
  }

  return {
    async pickFile() {
      const [file] = await openFileDialog({ accept: supportedMimeTypes.join(',') });
      if (file === undefined) {
        return null;
      }
      const storageKey = `${Date.now()}-${file.name}`;
      await set(storageKey, file, store);
      const kind = file.type.startsWith('video/') ? 'video' : 'image';
      return { storageKey, kind, name: file.name, mimeType: file.type, sizeBytes: file.size };
    },
    async getUri(file) {
      const content = await readFile(file);
      const url = objectUrlsByStorageKey.get(file.storageKey) ?? URL.createObjectURL(content);
      objectUrlsByStorageKey.set(file.storageKey, url);
      return url;
    },
    appendToForm: async (form, fieldName, file) => form.append(fieldName, await readFile(file)),
    async deleteFile({ storageKey }) {
      await del(storageKey, store);
      URL.revokeObjectURL(objectUrlsByStorageKey.get(storageKey) ?? '');
      objectUrlsByStorageKey.delete(storageKey);
    },
  };
}
