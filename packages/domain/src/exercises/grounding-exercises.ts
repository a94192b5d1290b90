import type { GroundingExercise } from './exercise';

const GROUNDING_CAUTION = 'Skip any step you like. Your eyes can stay open.';

export const FIVE_SENSES: GroundingExercise = {
  id: 'five-senses',
  type: 'grounding',
  title: 'Five senses',
  summary: 'Count down through your senses to come back to the room you’re in.',
  durationSec: 180,
  needs: ['calmDown', 'racingThoughts'],
  caution: GROUNDING_CAUTION,
  closing: 'You’re here, in this place, at this moment. Your senses can always bring you back.',
  steps: [
    {
      title: 'Five things you can see',
      instruction: 'Look around slowly. Small things count: a shadow, a color, the edge of a cup.',
      itemCount: 5,
    },
    {
      title: 'Four things you can feel',
      instruction:
        'Your feet on the floor, a sleeve on your arm. Is it warm or cool, rough or smooth?',
      itemCount: 4,
    },
    {
      title: 'Three things you can hear',
      instruction: 'Start with the nearest sound, then listen for one that’s further away.',
      itemCount: 3,
    },
    {
      title: 'Two things you can smell',
      instruction:
        'Try your sleeve, or the air itself. If there’s nothing, remember two smells you like.',
      itemCount: 2,
    },
    {
      title: 'One thing you can taste',
      instruction: 'Take a sip of something, or notice whatever taste is already there.',
      itemCount: 1,
    },
  ],
};

export const NOTICE_AND_REFOCUS: GroundingExercise = {
  id: 'notice-and-refocus',
  type: 'grounding',
  title: 'Find your feet',
  summary: 'Notice what’s going on inside, slow down, and return to what’s in front of you.',
  durationSec: 120,
  needs: ['calmDown', 'racingThoughts'],
  caution: GROUNDING_CAUTION,
  closing:
    'The feeling may still be around, and that’s all right. You’ve made some room beside it.',
  steps: [
    {
      title: 'Notice what’s here',
      instruction:
        'What’s loudest right now? Give it a plain name, like “worry” or “tight chest”. It doesn’t need fixing.',
    },
    {
      title: 'Slow things down',
      instruction:
        'Let one breath out take as long as it likes. The next one will arrive by itself.',
    },
    {
      title: 'Feel what holds you up',
      instruction:
        'Let your weight sink into the floor, chair or bed. It can do the work for a while.',
    },
    {
      title: 'Look outward',
      instruction: 'Choose one thing nearby and study it as if you had to draw it later.',
    },
    {
      title: 'Pick your next minute',
      instruction: 'What would you like to give your attention to now? One small thing is plenty.',
    },
  ],
};

export const MUSCLE_RELEASE: GroundingExercise = {
  id: 'muscle-release',
  type: 'grounding',
  title: 'Squeeze and soften',
  summary: 'Gently tense and release, one part of your body at a time.',
  durationSec: 180,
  needs: ['sleep', 'calmDown'],
  caution: 'Go gently, and skip anything that hurts. Your eyes can stay open.',
  closing: 'Stay heavy for as long as you like. There’s no hurry to pick anything back up.',
  steps: [
    {
      title: 'Your hands',
      instruction:
        'Curl them into fists for a slow count of five. Then let them fall open, and notice the difference.',
    },
    {
      title: 'Your shoulders',
      instruction:
        'Lift them towards your ears for five. Let them drop, and then drop a little further.',
    },
    {
      title: 'Your face',
      instruction:
        'Scrunch it up as if you’d bitten a lemon. Now let your forehead smooth out and your jaw hang loose.',
    },
    {
      title: 'Your middle',
      instruction:
        'Tighten your stomach a little, and keep breathing. After five, let it go completely soft.',
    },
    {
      title: 'Your legs and feet',
      instruction: 'Press your heels down for five. Let go, and feel how heavy your legs can be.',
    },
    {
      title: 'All of you',
      instruction:
        'No more squeezing. Take three easy breaths, and let anything still holding on come loose.',
    },
  ],
};
