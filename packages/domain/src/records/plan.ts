export type ExerciseType = 'breathing' | 'grounding' | 'journaling' | 'reframe';

/** Stored in plans, journal entries and feedback, so an id is never renamed or removed. */
export const EXERCISE_IDS = [
  'long-exhale',
  'box-breathing',
  'cyclic-sighing',
  'five-senses',
  'notice-and-refocus',
  'muscle-release',
  'worry-postponement',
  'bedtime-list',
  'three-good-things',
  'values',
  'thought-record',
  'naming-a-thought',
  'self-compassion-break',
] as const;
export type ExerciseId = (typeof EXERCISE_IDS)[number];

export type PlanStatus = 'generating' | 'active' | 'finished' | 'failed';

export interface Plan {
  id: string;
  /** 1 for the user's first plan. */
  planNumber: number;
  /** Empty until the plan is active. */
  title: string;
  status: PlanStatus;
  startedAt: Date;
  completedDayCount: number;
  /** When the next day is due. Null once that instant is processed, and after the last day. */
  nextUnlockAt: Date | null;
  /** While `generating`: after this instant the attempt counts as dead and can be retried. */
  leaseExpiresAt: Date | null;
}

interface PlanExercise {
  exerciseId: ExerciseId;
  type: ExerciseType;
  /** The model's personal lead-in. Steps, timing and cautions come from the catalog. */
  instructions: string;
  durationSec: number;
}

type DayState = 'locked' | 'available' | 'completed';

export interface PlanDay {
  /** See `getDayId`. */
  id: string;
  planId: string;
  dayNumber: number;
  /** One or two words, such as "Sleep". */
  topic: string;
  title: string;
  /** Completes Home's heading "Today, let's …", such as "slow down". */
  intention: string;
  /** The assistant's opening message of the session. */
  introduction: string;
  prompts: string[];
  exercise: PlanExercise;
  stepSuggestions: string[];
  state: DayState;
  /** The user's answer in the session's reflection stage. */
  reflection: string | null;
  unlockedAt: Date | null;
  startedAt: Date | null;
  completedAt: Date | null;
}

export interface SmallStep {
  /** Equal to `dayId`: a day has one step. */
  id: string;
  dayId: string;
  text: string;
  done: boolean;
  doneAt: Date | null;
  createdAt: Date;
}
