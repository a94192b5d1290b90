/** Records the timeouts that are set from now on. Returns a function that clears them. */
export function trackTimers(): () => void {
  const originalSetTimeout = globalThis.setTimeout;
  const timers: ReturnType<typeof setTimeout>[] = [];
  globalThis.setTimeout = new Proxy(originalSetTimeout, {
    apply(target, _this, parameters: Parameters<typeof setTimeout>) {
      const timer = target(...parameters);
      timers.push(timer);
      return timer;
    },
  });
  return () => {
    globalThis.setTimeout = originalSetTimeout;
    for (const timer of timers) clearTimeout(timer);
  };
}
