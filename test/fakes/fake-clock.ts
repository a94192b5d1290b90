import type { Clock } from '../../services/functions/src/dependencies';

/** Starts at the real time, and moves only when a test moves it. */
export class FakeClock implements Clock {
  private nowMs = Date.now();

  getNow(): Date {
    return new Date(this.nowMs);
  }

  setNow(now: Date | string): void {
    this.nowMs = new Date(now).getTime();
  }

  advanceBy(durationMs: number): void {
    this.nowMs += durationMs;
  }
}
