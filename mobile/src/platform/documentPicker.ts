import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker } from '@versicle/core/platform';
import { convertUriToPath } from './fileUri';

/** Reads through a local copy, because a provider's `content://` URI is not a file path. */
async function readDocument(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for uri ${uri}: ${copy.copyError}`);
  }
  const path = convertUriToPath(copy.localUri);
  try {
    return fromBase64(await readFile(path, 'base64'));
  } finally {
    await unlink(path);
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocuments() {
    try {
      // No type filter: most song formats have no registered MIME type.
      const documents = await pick({ allowMultiSelection: true });
      return documents.map(({ name, size, uri }) => ({
        name: name ?? '',
        sizeBytes: size,
        readBytes: () => readDocument(uri),
      }));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};
