const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Applies to every format except archives and PDFs. */
export const MAX_SONG_FILE_BYTES = 4 * BYTES_PER_MEGABYTE;
export const MAX_PDF_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_ARCHIVE_BYTES = 200 * BYTES_PER_MEGABYTE;

/** Totals over an archive and the archives inside it. Media entries are never expanded. */
export const MAX_EXPANDED_BYTES = 300 * BYTES_PER_MEGABYTE;
export const MAX_ARCHIVE_ENTRY_COUNT = 20_000;
export const MAX_ARCHIVE_DEPTH = 3;
/** A corrupt entry can exceed its declared size slightly. Beyond this total, the sizes are forged. */
export const MAX_UNDECLARED_BYTES = BYTES_PER_MEGABYTE;

/** These bound the regular expression work of the line-based parsers. */
export const MAX_LINE_LENGTH = 5_000;
export const MAX_LINE_COUNT = 20_000;
