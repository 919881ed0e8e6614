export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The system share sheet. Dismissing it is not an error. */
export interface ShareSheet {
  /** Returns "copied" on a platform that copies `url` to the clipboard instead. */
  shareLink(url: string): Promise<'shared' | 'copied'>;
  /** Browsers download `file` instead. */
  shareFile(file: SharedFile): Promise<void>;
}
