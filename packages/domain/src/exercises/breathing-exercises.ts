import type { BreathingExercise } from './exercise';

const BREATHING_CAUTION = 'Feeling dizzy? Stop and breathe normally.';

export const LONG_EXHALE: BreathingExercise = {
  id: 'long-exhale',
  type: 'breathing',
  title: 'The long exhale',
  summary: 'In for four, out for six, to give your body a slower rhythm.',
  durationSec: 120,
  needs: ['calmDown', 'sleep'],
  caution: BREATHING_CAUTION,
  closing: 'Let your breath find its own pace again. This one works anywhere, and nobody can tell.',
  breathCount: 12,
  phases: [
    {
      kind: 'inhale',
      durationSec: 4,
      endVolume: 1,
      cue: 'Breathe in',
      hint: 'softly, like smelling a flower',
    },
    {
      kind: 'exhale',
      durationSec: 6,
      endVolume: 0,
      cue: 'Breathe out',
      hint: 'slowly, like cooling a cup of tea',
    },
  ],
};

export const BOX_BREATHING: BreathingExercise = {
  id: 'box-breathing',
  type: 'breathing',
  title: 'Box breathing',
  summary: 'Four even counts to steady you before something hard.',
  durationSec: 124,
  needs: ['calmDown', 'racingThoughts'],
  caution: BREATHING_CAUTION,
  closing: 'You gave your mind one simple thing to follow. Take a little of that steadiness along.',
  breathCount: 8,
  phases: [
    { kind: 'inhale', durationSec: 4, endVolume: 1, cue: 'Breathe in', hint: 'easy and even' },
    {
      kind: 'hold',
      durationSec: 4,
      endVolume: 1,
      cue: 'Hold',
      hint: 'lightly, with soft shoulders',
    },
    {
      kind: 'exhale',
      durationSec: 4,
      endVolume: 0,
      cue: 'Breathe out',
      hint: 'in one smooth stream',
    },
    { kind: 'hold', durationSec: 4, endVolume: 0, cue: 'Rest', hint: 'nothing to do for a moment' },
  ],
};

export const CYCLIC_SIGHING: BreathingExercise = {
  id: 'cyclic-sighing',
  type: 'breathing',
  title: 'A good long sigh',
  summary: 'Two breaths in and one long sigh out, for when you feel wound tight.',
  durationSec: 72,
  needs: ['calmDown'],
  caution: BREATHING_CAUTION,
  closing: 'Your body already knew how to do that. Even one or two sighs can loosen a hard moment.',
  breathCount: 6,
  phases: [
    { kind: 'inhale', durationSec: 3, endVolume: 0.7, cue: 'Breathe in', hint: 'most of the way' },
    {
      kind: 'inhale',
      durationSec: 2,
      endVolume: 1,
      cue: 'In a little more',
      hint: 'one small sip on top',
    },
    {
      kind: 'exhale',
      durationSec: 7,
      endVolume: 0,
      cue: 'Sigh it out',
      hint: 'like putting down heavy bags',
    },
  ],
};
