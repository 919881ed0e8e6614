import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { MediaFiles } from '@versicle/core/platform';
import { launchImageLibrary } from 'react-native-image-picker';
import { convertUriToPath } from './fileUri';

// iOS moves the app's container on every update, so only the file name is stored.
const mediaDirectory = `${DocumentDirectoryPath}/media`;

function getPath(storageKey: string): string {
  return `${mediaDirectory}/${storageKey}`;
}

export const mediaFiles: MediaFiles = {
  async pickFile() {
    // "compatible" makes iOS convert HEIC and HEVC to JPEG and H.264, which browsers and TVs play.
    const response = await launchImageLibrary({
      mediaType: 'mixed',
      assetRepresentationMode: 'compatible',
      formatAsMp4: true,
    });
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
      mimeType: asset.type ?? 'application/octet-stream',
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
