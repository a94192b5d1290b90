const MIN_RECORDING_MS = 500;

// Metering is an average on iOS and a peak on Android, so the threshold is low enough for both.
const SILENCE_THRESHOLD_DBFS = -55;

export interface RecordingProgress {
  durationMs: number;
  /** In dBFS, the oldest first. Empty when the device reports no metering. */
  levels: number[];
}

/** Transcription models invent words for silence, so such a recording is not uploaded. */
export function isSilentRecording({ durationMs, levels }: RecordingProgress): boolean {
  if (durationMs < MIN_RECORDING_MS) return true;
  return levels.length > 0 && levels.every((level) => level < SILENCE_THRESHOLD_DBFS);
}

/** Maps a level in dBFS to the range from 0 (silence) to 1 (full scale). */
export function normalizeLevel(level: number): number {
  return Math.min(1, Math.max(0, 1 - level / SILENCE_THRESHOLD_DBFS));
}
