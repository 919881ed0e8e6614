// Prints one JSON line per file: `file` with `songs`, or with `error` when it has no song.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ImportError, readDocuments, type ImportedSong } from '@versicle/core/songFormats';
import { execa } from 'execa';

const serverDirectory = path.join(import.meta.dirname, '../server');
// npm runs scripts from the repository root and records the caller's directory here.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

async function extractPdfText(bytes: Uint8Array): Promise<string> {
  const result = await execa('go', ['run', '-trimpath', './cmd/pdftext'], {
    cwd: serverDirectory,
    input: bytes,
    reject: false,
  });
  if (result.failed) {
    throw new ImportError('pdf_unavailable', result.message ?? result.stderr);
  }
  const { text, error } = JSON.parse(result.stdout);
  if (error) {
    throw new ImportError(error.code, error.message);
  }
  return text;
}

async function parseFile(file: string): Promise<object> {
  const source = {
    name: path.basename(file),
    sizeBytes: null,
    readBytes: () => readFile(path.resolve(workingDirectory, file)),
  };
  const songs: ImportedSong[] = [];
  const failures: { file: string; error: string }[] = [];
  for await (const result of readDocuments([source], extractPdfText)) {
    songs.push(...result.songs);
    if (result.error) {
      const error = `${result.error.code}: ${result.error.message}`;
      failures.push({ file: result.fileName, error });
    }
  }
  if (songs.length === 0) {
    return { file, error: failures[0]?.error };
  }
  return failures.length === 0 ? { file, songs } : { file, songs, failedEntries: failures };
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run --silent parse-song -- FILE...');
  process.exit(2);
}
for (const file of files) {
  console.log(JSON.stringify(await parseFile(file)));
}
