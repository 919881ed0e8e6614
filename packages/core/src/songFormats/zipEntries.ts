import { Inflate } from 'fflate';
import { decodeUtf8 } from './decodeText';
import { ImportError } from './importError';

// fflate's unzipSync cannot interrupt an entry that expands past its declared size, and does not
// expose an entry's compressed bytes. This module locates them for fflate's streaming inflater.

export interface ZipEntry {
  name: string;
  compressionMethod: number;
  /** The size that the archive declares. The content need not match it. */
  originalSize: number;
  compressedBytes: Uint8Array;
}

// Byte offsets of the fields, one object per record type. `length` excludes the variable fields.
const END_RECORD = { signature: 0x06054b50, entryCount: 10, directoryOffset: 16, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, endRecordOffset: 8, length: 20 };
const ZIP64_END_RECORD = { entryCount: 32, directoryOffset: 48 };
const DIRECTORY_RECORD = {
  signature: 0x02014b50,
  compressionMethod: 10,
  compressedSize: 20,
  originalSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
  length: 46,
};
const LOCAL_HEADER = { nameLength: 26, extraLength: 28, length: 30 };
const EXTRA_FIELD = { dataLength: 2, length: 4 };

const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const METHOD_STORED = 0;
const METHOD_DEFLATE = 8;
/** DEFLATE expands at most 1,032 times, so one chunk gives at most 17 MB. */
const CHUNK_BYTES = 16 * 1024;
/** An uncompressed DEFLATE block of 64 KB gives no output until it is complete. */
const MAX_EMPTY_CHUNK_COUNT = 6;

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Ignores the directory's declared size, which ProPresenter for Mac gets wrong. */
function locateDirectory(view: DataView): { offset: number; entryCount: number } {
  let endOffset = view.byteLength - END_RECORD.length;
  const minOffset = Math.max(0, endOffset - MAX_COMMENT_BYTES);
  while (endOffset >= minOffset && view.getUint32(endOffset, true) !== END_RECORD.signature) {
    endOffset -= 1;
  }
  if (endOffset < minOffset) {
    throw new ImportError('malformed_file', 'archive has no end record');
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset < 0 || view.getUint32(locatorOffset, true) !== ZIP64_LOCATOR.signature) {
    return {
      offset: view.getUint32(endOffset + END_RECORD.directoryOffset, true),
      entryCount: view.getUint16(endOffset + END_RECORD.entryCount, true),
    };
  }
  const zip64Offset = readUint64(view, locatorOffset + ZIP64_LOCATOR.endRecordOffset);
  return {
    offset: readUint64(view, zip64Offset + ZIP64_END_RECORD.directoryOffset),
    entryCount: readUint64(view, zip64Offset + ZIP64_END_RECORD.entryCount),
  };
}

function readZip64Values(view: DataView, startOffset: number, endOffset: number): number[] {
  for (let offset = startOffset; offset + EXTRA_FIELD.length <= endOffset;) {
    const dataOffset = offset + EXTRA_FIELD.length;
    const dataLength = view.getUint16(offset + EXTRA_FIELD.dataLength, true);
    if (view.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      return [0, 8, 16]
        .filter(valueOffset => valueOffset + 8 <= dataLength)
        .map(valueOffset => readUint64(view, dataOffset + valueOffset));
    }
    offset = dataOffset + dataLength;
  }
  return [];
}

/** Yields the entries of the central directory. Throws if a record is outside `bytes`. */
export function* readZipEntries(bytes: Uint8Array): Generator<ZipEntry> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const directory = locateDirectory(view);
  let { offset } = directory;
  for (let index = 0; index < directory.entryCount; index += 1) {
    if (view.getUint32(offset, true) !== DIRECTORY_RECORD.signature) {
      throw new ImportError('malformed_file', `no directory record at offset ${offset}`);
    }
    const nameOffset = offset + DIRECTORY_RECORD.length;
    const extraOffset = nameOffset + view.getUint16(offset + DIRECTORY_RECORD.nameLength, true);
    const commentOffset = extraOffset + view.getUint16(offset + DIRECTORY_RECORD.extraLength, true);
    const zip64Values = readZip64Values(view, extraOffset, commentOffset);
    // The ZIP64 extra field holds one value per placeholder, in this order.
    const [originalSize = 0, compressedSize = 0, headerOffset = 0] = [
      view.getUint32(offset + DIRECTORY_RECORD.originalSize, true),
      view.getUint32(offset + DIRECTORY_RECORD.compressedSize, true),
      view.getUint32(offset + DIRECTORY_RECORD.headerOffset, true),
    ].map(value => (value === ZIP64_PLACEHOLDER ? zip64Values.shift() : value));
    const dataOffset =
      headerOffset +
      LOCAL_HEADER.length +
      view.getUint16(headerOffset + LOCAL_HEADER.nameLength, true) +
      view.getUint16(headerOffset + LOCAL_HEADER.extraLength, true);
    yield {
      // Mac archives store UTF-8 names without setting the flag that says so.
      name: decodeUtf8(bytes.subarray(nameOffset, extraOffset)),
      compressionMethod: view.getUint16(offset + DIRECTORY_RECORD.compressionMethod, true),
      originalSize,
      compressedBytes: bytes.subarray(dataOffset, dataOffset + compressedSize),
    };
    offset = commentOffset + view.getUint16(offset + DIRECTORY_RECORD.commentLength, true);
  }
}

/** Passes the entry's content to `onChunk` in pieces. `onChunk` throws to stop the work. */
export function inflateZipEntry(
  { name, compressionMethod, compressedBytes }: ZipEntry,
  onChunk: (chunk: Uint8Array) => void,
): void {
  if (compressionMethod === METHOD_STORED) {
    onChunk(compressedBytes);
    return;
  }
  if (compressionMethod !== METHOD_DEFLATE) {
    throw new ImportError('malformed_file', `"${name}" has compression ${compressionMethod}`);
  }
  let emptyChunkCount = 0;
  const inflater = new Inflate(chunk => {
    emptyChunkCount = chunk.length === 0 ? emptyChunkCount + 1 : 0;
    if (emptyChunkCount > MAX_EMPTY_CHUNK_COUNT) {
      throw new ImportError('malformed_file', `"${name}" has data after its DEFLATE stream`);
    }
    onChunk(chunk);
  });
  for (let offset = 0; offset < compressedBytes.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    inflater.push(compressedBytes.subarray(offset, endOffset), endOffset >= compressedBytes.length);
  }
}
