import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Starts at mount. It follows the clock, because timers pause while the user reads their mail. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTimeMs, setStartTimeMs] = useState(() => Date.now());
  const [nowMs, setNowMs] = useState(startTimeMs);
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - startTimeMs) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartTimeMs(Date.now()) };
}
