export interface PickedDocument {
  name: string;
  /** Null when the document provider does not report a size. */
  sizeBytes: number | null;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Returns an empty array when the user cancels. */
  pickDocuments(): Promise<PickedDocument[]>;
}
