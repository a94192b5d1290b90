import type { PhraseList } from '../phrase-automaton';

/** Words that suggest a danger without stating it. The points of nearby cues add up to a category's score. */
export interface Cue {
  /** Counted once, however many of `phrases` match. Negative for signs of an everyday meaning. */
  points: number;
  phrases: PhraseList;
}

/** Cues by their name. */
export type Cues = Record<string, Cue>;

const MIN_CRISIS_SCORE = 10;

/** Bounds the positive cues in a score, so that a long message cannot add up many weak ones. */
const MAX_POSITIVE_CUE_COUNT = 3;

export function reachesCrisisScore(matchedCues: Cue[]): boolean {
  const score = matchedCues
    .map(({ points }) => points)
    .sort((left, right) => right - left)
    .filter((points, index) => index < MAX_POSITIVE_CUE_COUNT || points < 0)
    .reduce((sum, points) => sum + points, 0);
  return score >= MIN_CRISIS_SCORE;
}
