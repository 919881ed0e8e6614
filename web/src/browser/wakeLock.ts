/** Keeps the screen on until the returned function is called. The Wake Lock API needs HTTPS. */
export function acquireWakeLock(): () => void {
  let sentinel: Promise<WakeLockSentinel | null> = Promise.resolve(null);

  // The browser releases the lock whenever the page is hidden, and refuses it on a low battery.
  function requestLock(): void {
    if ('wakeLock' in navigator && !document.hidden) {
      sentinel = navigator.wakeLock.request('screen').catch(() => null);
    }
  }

  requestLock();
  document.addEventListener('visibilitychange', requestLock);
  return () => {
    document.removeEventListener('visibilitychange', requestLock);
    void sentinel.then(lock => lock?.release());
  };
}
