// Chromium before 71 and Safari before 16.4 have only the prefixed Fullscreen API.
const page: Document & { webkitFullscreenEnabled?: boolean; webkitFullscreenElement?: Element } =
  document;
const rootElement: HTMLElement & { webkitRequestFullscreen?: () => void } = page.documentElement;

export function canEnterFullScreen(): boolean {
  const isEnabled = page.fullscreenEnabled || page.webkitFullscreenEnabled === true;
  return isEnabled && !page.fullscreenElement && !page.webkitFullscreenElement;
}

export function enterFullScreen(): void {
  if (!canEnterFullScreen()) {
    return;
  }
  if (page.fullscreenEnabled) {
    rootElement.requestFullscreen().catch(error => console.warn('requestFullscreen failed', error));
  } else {
    rootElement.webkitRequestFullscreen?.();
  }
}
