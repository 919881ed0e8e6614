import { supportedMimeTypes, type LocalMediaFile } from '../platform';

const MAX_BYTES_BY_KIND = { image: 20 * 2 ** 20, video: 200 * 2 ** 20 };

export type FileProblem = 'unsupported' | 'tooLarge';

/** Applies the server's limits first, because its early refusal can arrive as a connection reset. */
export function findFileProblem(file: LocalMediaFile): FileProblem | null {
  if (!supportedMimeTypes.includes(file.mimeType)) {
    return 'unsupported';
  }
  return file.sizeBytes > MAX_BYTES_BY_KIND[file.kind] ? 'tooLarge' : null;
}
