import type { ShareSheet } from '@versicle/core/platform';
import copyToClipboard from 'copy-to-clipboard';

export const shareSheet: ShareSheet = {
  async shareLink(url) {
    // The library also works over plain HTTP, where navigator.clipboard is undefined.
    await copyToClipboard(url);
    return 'copied';
  },

  async shareFile({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
