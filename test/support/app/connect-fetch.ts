import { deviceState } from '../device/device-state';

function isReachable(url: string): boolean {
  const { isConnected, areFunctionsReachable } = deviceState.getState();
  const isFunctionCall = url.includes(`:${testBackend.functionsPort}/`);
  return isConnected && (areFunctionsReachable || !isFunctionCall);
}

/**
 * Installs a `fetch` that fails, also in mid-request, while the device state makes its URL
 * unreachable. Returns a function after which open requests never settle, as in a killed app.
 */
export function connectFetch(): () => void {
  let isProcessRunning = true;
  globalThis.fetch = (url, options) =>
    new Promise((resolve, reject) => {
      function failRequest(): void {
        if (isProcessRunning) reject(new TypeError('Network request failed'));
      }
      if (!isReachable(String(url))) return failRequest();

      const stopWatching = deviceState.subscribe(() => {
        if (!isReachable(String(url))) failRequest();
      });
      void networkGlobals
        .fetch(url, options)
        .then((response) => isProcessRunning && resolve(response), failRequest)
        .finally(stopWatching);
    });
  return () => {
    isProcessRunning = false;
  };
}
