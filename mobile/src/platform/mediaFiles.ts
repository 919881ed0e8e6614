import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { MediaFiles } from '@versicle/core/platform';
import { launchImageLibrary, type ImageLibraryOptions } from 'react-native-image-picker';
import { convertUriToPath } from './fileUri';

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'mixed',
  // Converts HEIC to JPEG and, on iOS, HEVC to H.264, which browsers and TVs play.
  assetRepresentationMode: 'compatible',
  formatAsMp4: true,
  // A 4K display shows no more detail, and TVs run out of memory on a full-size photo.
  maxWidth: 3840,
  maxHeight: 3840,
  // Below 1, iOS re-encodes formats such as TIFF as JPEG instead of only naming them .jpg.
  quality: 0.9,
};

// iOS moves the app's container on every update, so only the file name is stored.
const mediaDirectory = `${DocumentDirectoryPath}/media`;

function getPath(storageKey: string): string {
  return `${mediaDirectory}/${storageKey}`;
}

export const mediaFiles: MediaFiles = {
  async pickFile() {
    const response = await launchImageLibrary(PICKER_OPTIONS);
    if (response.errorCode !== undefined) {
      throw new Error(`launchImageLibrary failed with errorCode ${response.errorCode}`);
    }
    const asset = response.assets?.[0];
    if (asset?.uri === undefined) {
      return null;
    }
    const temporaryPath = convertUriToPath(asset.uri);
    const storageKey = `${Date.now()}${/\.\w+$/.exec(temporaryPath)?.[0] ?? ''}`;
    await mkdir(mediaDirectory);
    await moveFile(temporaryPath, getPath(storageKey));
    return {
      storageKey,
      kind: asset.type?.startsWith('video/') ? 'video' : 'image',
      name: asset.fileName ?? storageKey,
      // On iOS the picker reports JPEG under the unregistered type image/jpg.
      mimeType: asset.type?.replace('image/jpg', 'image/jpeg') ?? 'application/octet-stream',
      sizeBytes: (await stat(getPath(storageKey))).size,
    };
  },

  getUri: async file => `file://${getPath(file.storageKey)}`,

  async appendToForm(form, fieldName, file) {
    // React Native's FormData takes a file descriptor where the DOM type declares a Blob.
    const descriptor = {
      uri: await mediaFiles.getUri(file),
      name: file.storageKey,
      type: file.mimeType,
    };
    form.append(fieldName, descriptor as unknown as Blob);
  },

  async deleteFile(file) {
    if (await exists(getPath(file.storageKey))) {
      await unlink(getPath(file.storageKey));
    }
  },
};
