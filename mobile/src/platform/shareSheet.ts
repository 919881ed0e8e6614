import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import type { ShareSheet } from '@versicle/core/platform';
import Share from 'react-native-share';

export const shareSheet: ShareSheet = {
  async shareLink(url) {
    await Share.open({ url, failOnCancel: false });
    return 'shared';
  },

  async shareFile({ name, mimeType, bytes }) {
    // The library's Android FileProvider exposes the cache directory only.
    const path = `${CachesDirectoryPath}/${name.replace(/[/\\:*?"<>|#%]/g, '_')}`;
    await writeFile(path, toBase64(bytes), 'base64');
    await Share.open({ url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false });
  },
};
