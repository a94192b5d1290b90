import type { DayTemplate } from './day-template';

export const CLOSING_DAYS: DayTemplate[] = [
  {
    topic: 'Looking back',
    title: 'What you want to keep',
    intention: 'gather it up',
    exercise: 'three-good-things',
    introduction: 'You’ve made it to the last day. Today we gather what is worth taking with you.',
    prompts: [
      'What feels different since Day 1, even slightly?',
      'Which small thing do you want to keep doing?',
    ],
    stepSuggestions: [
      'Repeat my favorite small step',
      'Write a note to future me',
      'Tell someone what I learned',
    ],
  },
  {
    topic: 'Growth',
    title: 'How far you’ve come',
    intention: 'look back',
    exercise: 'bedtime-list',
    introduction: 'Another ten days are planted. Today we see what has taken root.',
    prompts: ['What comes more easily than it used to?', 'What still needs some care?'],
    stepSuggestions: [
      'Reread one page of my journal',
      'Choose one habit to keep',
      'Mark the day with something nice',
    ],
  },
];
