import { logFailure } from '../../lib/log-failure';

/**
 * Writes the newest text: the first at once, later ones at most every `intervalMs`, one at a time.
 * It holds everything back until `start`.
 */
export class ThrottledWriter {
  private readonly writeText: (text: string) => Promise<void>;
  private readonly intervalMs: number;
  private isRunning = false;
  private newestText = '';
  private writtenText = '';
  private pendingWrite: Promise<void> | null = null;
  private intervalTimer: NodeJS.Timeout | null = null;

  constructor(writeText: (text: string) => Promise<void>, intervalMs: number) {
    this.writeText = writeText;
    this.intervalMs = intervalMs;
  }

  setText(text: string): void {
    this.newestText = text;
    this.writeIfDue();
  }

  start(): void {
    this.isRunning = true;
    this.writeIfDue();
  }

  /** Drops unwritten text, and resolves when no write is in flight. */
  async stop(): Promise<void> {
    this.isRunning = false;
    if (this.intervalTimer) clearTimeout(this.intervalTimer);
    await this.pendingWrite;
  }

  private writeIfDue(): void {
    const isBusy = this.pendingWrite !== null || this.intervalTimer !== null;
    if (!this.isRunning || isBusy || this.newestText === this.writtenText) return;

    this.writtenText = this.newestText;
    this.intervalTimer = setTimeout(() => {
      this.intervalTimer = null;
      this.writeIfDue();
    }, this.intervalMs);
    this.pendingWrite = this.writeText(this.writtenText).then(
      () => {
        this.pendingWrite = null;
        this.writeIfDue();
      },
      // Partial text is optional: the final commit decides whether the turn succeeds.
      (error: unknown) => {
        this.isRunning = false;
        logFailure('writePartialReply', error);
      },
    );
  }
}
