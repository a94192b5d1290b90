const PROBE_INTERVAL_MS = 1000;

/**
 * A browser on a computer without a network reports itself offline, although the emulators on
 * loopback answer. In that case `navigator.onLine` is made to follow the server of this page.
 */
export function correctPreviewConnectivity(): void {
  if (navigator.onLine) return;
  let isOnline = true;
  Object.defineProperty(navigator, 'onLine', { get: () => isOnline });

  function setOnline(isReachable: boolean): void {
    if (isReachable === isOnline) return;
    isOnline = isReachable;
    window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
    // NetInfo listens here in browsers that have the Network Information API.
    if ('connection' in navigator && navigator.connection instanceof EventTarget) {
      navigator.connection.dispatchEvent(new Event('change'));
    }
  }

  setInterval(() => {
    fetch('/status', { method: 'HEAD' }).then(
      () => setOnline(true),
      () => setOnline(false),
    );
  }, PROBE_INTERVAL_MS);
}
