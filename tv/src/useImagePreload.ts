import { resolveMediaUrl, type OutputState } from '@versicle/core/output';
import { useEffect } from 'react';
import { Image } from 'react-native';

async function preloadImage(url: string): Promise<void> {
  // The URL does not reveal the media kind, and the image loader would read a whole video into memory.
  const response = await fetch(url, { method: 'HEAD', cache: 'no-store' });
  if (response.headers.get('Content-Type')?.startsWith('image/')) {
    await Image.prefetch(url);
  }
}

/** Downloads the next item's image into the cache. */
export function useImagePreload(output: OutputState | null): void {
  const path = output?.update.preloadMediaUrl;
  const url = path ? resolveMediaUrl(output, path) : null;
  useEffect(() => {
    if (url !== null) {
      // After a failure, the image loads when it goes live.
      preloadImage(url).catch(() => undefined);
    }
  }, [url]);
}
