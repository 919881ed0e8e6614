import type { DocumentPicker, PickedDocument } from '@versicle/core/platform';
import { openFileDialog } from './fileDialog';

export function convertFileToDocument(file: File): PickedDocument {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const documentPicker: DocumentPicker = {
  pickDocuments: async () => (await openFileDialog({ multiple: true })).map(convertFileToDocument),
};
