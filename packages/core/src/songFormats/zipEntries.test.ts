import { deflateSync, strFromU8, strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import { inflateZipEntry, readZipEntries } from './zipEntries';

/** Returns a record of `length` bytes with 32-bit values at the given offsets. */
function buildRecord(length, valuesByOffset) {
  const record = Buffer.alloc(length);
  for (const [offset, value] of Object.entries(valuesByOffset)) {
    record.writeUInt32LE(Number(value), Number(offset));
  }
  return record;
}

test('reads a ZIP64 archive from a Mac, with a wrong directory size and an unflagged UTF-8 name', () => {
  const name = strToU8('Señor.pro');
  const content = strToU8('Santo');
  const placeholder = 0xffffffff;
  const entry = Buffer.concat([buildRecord(30, { 0: 0x04034b50, 26: name.length }), name, content]);
  const extraField = buildRecord(20, { 0: 1, 2: 16, 4: content.length, 12: content.length });
  const directory = Buffer.concat([
    buildRecord(46, {
      0: 0x02014b50,
      20: placeholder,
      24: placeholder,
      28: name.length,
      30: extraField.length,
    }),
    name,
    extraField,
  ]);
  const archive = Buffer.concat([
    entry,
    directory,
    buildRecord(56, { 0: 0x06064b50, 32: 1, 40: directory.length + 98, 48: entry.length }),
    buildRecord(20, { 0: 0x07064b50, 8: entry.length + directory.length }),
    buildRecord(22, { 0: 0x06054b50, 16: placeholder }),
  ]);

  const entries = Array.from(readZipEntries(archive), each => [
    each.name,
    strFromU8(each.compressedBytes),
  ]);

  expect(entries).toEqual([['Señor.pro', 'Santo']]);
});

test('refuses a long run of data after the DEFLATE stream', () => {
  const compressedBytes = Buffer.concat([deflateSync(strToU8('Santo')), Buffer.alloc(200_000)]);
  const entry = { name: 'a', compressionMethod: 8, originalSize: 200_000, compressedBytes };

  expect(() => inflateZipEntry(entry, () => undefined)).toThrow('data after its DEFLATE stream');
});
