import { decodeUtf8 } from './decodeText';
import { ImportError } from './importError';
import { MAX_ARCHIVE_BYTES, MAX_PDF_BYTES, MAX_SONG_FILE_BYTES } from './limits';

export type FileFormat =
  'zip' | 'pdf' | 'rtf' | 'proPresenterXml' | 'proPresenter7' | 'text' | 'unknown';

const SIGNATURE_LENGTH = 1024;
// Pasted text can contain a stray control character.
const MAX_TEXT_CONTROL_RATIO = 0.005;
// eslint-disable-next-line no-control-regex -- control characters are what identifies binary data
const CONTROL_CHARACTER = /[\x01-\x08\x0e-\x19]/g;
// The protobuf tags of a presentation's application info, UUID and name.
const PRESENTATION_FIRST_BYTES = [0x0a, 0x12, 0x1a];

/** Identifies a file by its first bytes. Extensions are missing or wrong too often to be used. */
export function detectFileFormat(bytes: Uint8Array): FileFormat {
  const signature = decodeUtf8(bytes.subarray(0, SIGNATURE_LENGTH));
  if (signature.startsWith('PK\x03\x04') || signature.startsWith('PK\x05\x06')) {
    return 'zip';
  }
  if (signature.trimStart().startsWith('%PDF-')) {
    return 'pdf';
  }
  if (signature.startsWith('{\\rtf')) {
    return 'rtf';
  }
  if (signature.includes('<RVPresentationDocument')) {
    return 'proPresenterXml';
  }
  const controlCount = signature.match(CONTROL_CHARACTER)?.length ?? 0;
  if (controlCount <= signature.length * MAX_TEXT_CONTROL_RATIO) {
    return 'text';
  }
  return PRESENTATION_FIRST_BYTES.includes(bytes[0] ?? 0) ? 'proPresenter7' : 'unknown';
}

const MAX_BYTES_BY_FORMAT: Partial<Record<FileFormat, number>> = {
  zip: MAX_ARCHIVE_BYTES,
  pdf: MAX_PDF_BYTES,
};

/** Throws ImportError if `sizeBytes` exceeds the limit of `format`. */
export function checkFileSize(format: FileFormat, sizeBytes: number): void {
  const maxBytes = MAX_BYTES_BY_FORMAT[format] ?? MAX_SONG_FILE_BYTES;
  if (sizeBytes > maxBytes) {
    const code = format === 'pdf' ? 'pdf_too_large' : 'file_too_large';
    throw new ImportError(code, `size ${sizeBytes} exceeds ${maxBytes}`);
  }
}

const NON_SONG_EXTENSION =
  /\.(?:jpe?g|png|gif|bmp|tiff?|webp|heic|svg|psd|mp4|m4v|mov|avi|wmv|mkv|webm|mpe?g|mp3|m4a|wav|aiff?|aac|ogg|flac|ttf|otf|pro[456]pl|db|ini)$/i;
// Directories, hidden files, and the index files of ProPresenter's playlists and libraries.
const NON_SONG_PATH = /\/$|(?:^|\/)(?:\.[^./]|__MACOSX\/|(?:data|LibraryData)$)/;

/** Whether a file found in an archive or a directory is worth reading. */
export function isSongCandidate(path: string): boolean {
  return !NON_SONG_PATH.test(path) && !NON_SONG_EXTENSION.test(path);
}
