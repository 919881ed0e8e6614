import { useEffect } from 'react';

/** Loads the next item's media into the browser's cache. */
export function useMediaPreload(url: string | undefined): void {
  useEffect(() => {
    if (!url) {
      return undefined;
    }
    // The URL does not reveal the media kind. A video element rejects an image after its first
    // bytes, whereas an image element may download a whole video before it fails.
    const video = document.createElement('video');
    video.preload = 'auto';
    video.muted = true;
    video.onerror = () => {
      new Image().src = url;
    };
    video.src = url;
    return () => {
      // Releases the decoder, of which a smart TV has very few.
      video.onerror = null;
      video.removeAttribute('src');
      video.load();
    };
  }, [url]);
}
