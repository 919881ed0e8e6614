/** Converts a percent-encoded `file://` URI from a picker to the path that the file system takes. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
