/** The formats that both browsers and TVs play. The server enforces the same list by content. */
export const supportedMimeTypes = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
  'video/mp4',
  'video/webm',
];

/** A serialisable reference to a picked image or video. It stays valid after a restart. */
export interface LocalMediaFile {
  storageKey: string;
  kind: 'image' | 'video';
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface MediaFiles {
  /** Copies the picked file into the app's storage. Returns null when the user cancels. */
  pickFile(): Promise<LocalMediaFile | null>;
  /** Returns a URI that image and video views can load. */
  getUri(file: LocalMediaFile): Promise<string>;
  /** Appends `file` to a multipart body without reading it into memory. */
  appendToForm(form: FormData, fieldName: string, file: LocalMediaFile): Promise<void>;
  deleteFile(file: LocalMediaFile): Promise<void>;
}
