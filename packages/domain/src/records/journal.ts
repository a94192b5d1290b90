import type { ExerciseId } from './plan';

// These records can be written offline, so their instants come from the phone's clock.

export interface JournalEntry {
  id: string;
  /** For a written exercise: each question followed by its answer. */
  text: string;
  exerciseId: ExerciseId | null;
  /** Set when the entry was written in a session. */
  dayId: string | null;
  createdAt: Date;
  updatedAt: Date;
}

export type MoodValue = 1 | 2 | 3 | 4 | 5;
export type MoodPhase = 'before' | 'after';

export interface MoodRating {
  /** See `getMoodRatingId`. */
  id: string;
  dayId: string;
  phase: MoodPhase;
  value: MoodValue;
  createdAt: Date;
}

export interface ExerciseFeedback {
  id: ExerciseId;
  didHelp: boolean;
  updatedAt: Date;
}
