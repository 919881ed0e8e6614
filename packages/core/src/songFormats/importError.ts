/** Each code has a user-facing explanation in the `import` translation namespace. */
export type ImportErrorCode =
  | 'unreadable_file'
  | 'empty_file'
  | 'file_too_large'
  | 'unsupported_format'
  | 'web_page'
  | 'office_document'
  | 'malformed_file'
  | 'no_lyrics'
  | 'song_too_large'
  | 'archive_without_songs'
  | 'expansion_limit'
  | 'pdf_no_text'
  | 'pdf_locked'
  | 'pdf_too_large'
  | 'pdf_offline'
  | 'pdf_unavailable';

export class ImportError extends Error {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
  }
}

/** Wraps an error that a library or a device adapter threw. An ImportError keeps its own code. */
export function toImportError(error: unknown, code: ImportErrorCode): ImportError {
  return error instanceof ImportError ? error : new ImportError(code, String(error));
}
