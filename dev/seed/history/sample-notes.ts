import type { Memory, SafetyPlanItem } from '@tendril/domain/records';

import type { Exchange } from './sample-sessions';

// A test login gets the items whose `dayNumber` it has completed.

export const SAMPLE_CHATS: { dayNumber: number; exchanges: Exchange[] }[] = [
  {
    dayNumber: 1,
    exchanges: [
      [
        'I keep checking my email even though nobody is writing',
        'It sounds like part of you is still on duty. What are you afraid you’d miss?',
      ],
      [
        'Something from my manager I guess. We lost two people and it all came to me',
        'That’s three people’s worth of watching out. No wonder it’s hard to look away.',
      ],
    ],
  },
  {
    dayNumber: 3,
    exchanges: [
      [
        'I have to present the budget next week and my mind is racing',
        'That’s a lot to have circling. Which part does your mind keep going back to?',
      ],
      [
        'Going blank while everyone stares',
        'A few seconds of silence can feel endless from the inside. Would it help more to talk it through, or to slow things down first?',
      ],
      [
        'Just saying it helped actually',
        'I’m glad you said it. We can come back to it whenever you like.',
      ],
    ],
  },
  {
    dayNumber: 5,
    exchanges: [
      ['I don’t want advice, I just need to vent', 'No advice. Go ahead, I’m listening.'],
      [
        'They moved the deadline UP. By a week. With a smiley face',
        'A week gone, and delivered cheerfully. That would sting.',
      ],
    ],
  },
  {
    dayNumber: 9,
    exchanges: [
      [
        'The presentation is done. I did go blank once and nobody cared',
        'The thing you dreaded happened, and you carried on. How does it feel from this side?',
      ],
      [
        'Light. I’m going to call Jo',
        'That sounds like a good person to share it with. Enjoy the call.',
      ],
    ],
  },
];

export const SAMPLE_JOURNAL_NOTES = [
  { dayNumber: 1, text: 'Ate lunch on the bench outside. Cold, but I could hear myself think.' },
  {
    dayNumber: 3,
    text: 'Woke at 3 again. Wrote the thought down instead of arguing with it, and must have fallen back asleep, because Miso woke me at 7.',
  },
  {
    dayNumber: 7,
    text: 'Said I couldn’t take on the offsite this year. The reply was “no worries!” Three days of dread for two words.',
  },
];

export const SAMPLE_MEMORIES: (Pick<Memory, 'fact' | 'source' | 'isPinned'> & {
  dayNumber: number;
})[] = [
  {
    dayNumber: 1,
    source: 'intro',
    isPinned: false,
    fact: 'Wants to sleep better and switch off after work.',
  },
  {
    dayNumber: 1,
    source: 'free',
    isPinned: false,
    fact: 'Took on extra work after two teammates left.',
  },
  {
    dayNumber: 2,
    source: 'session',
    isPinned: true,
    fact: 'Sleeps better with the phone out of reach.',
  },
  {
    dayNumber: 3,
    source: 'free',
    isPinned: false,
    fact: 'Worries about going blank in presentations.',
  },
  {
    dayNumber: 5,
    source: 'free',
    isPinned: false,
    fact: 'Sometimes wants to vent without getting advice.',
  },
  {
    dayNumber: 7,
    source: 'session',
    isPinned: false,
    fact: 'Used to swim twice a week and misses it.',
  },
  {
    dayNumber: 8,
    source: 'session',
    isPinned: true,
    fact: 'Feels lighter after talking to their sister, Jo.',
  },
];

const SAMPLE_SAFETY_PLAN = [
  { section: 'warningSigns', text: 'Three bad nights in a row' },
  { section: 'warningSigns', text: 'I stop answering messages' },
  { section: 'copingStrategies', text: 'A hot shower' },
  { section: 'copingStrategies', text: 'Long exhales with Miso on my lap' },
  { section: 'placesAndPeople', text: 'The pool' },
  { section: 'placesAndPeople', text: 'The café by the library' },
  // 555-0100 to 555-0199 are reserved for fiction.
  { section: 'contacts', name: 'Jo', phoneNumber: '+1 202 555 0142' },
  { section: 'environmentSteps', text: 'Stay at Jo’s for the night' },
] as const;

export function buildSampleSafetyPlan(createdAt: Date): SafetyPlanItem[] {
  return SAMPLE_SAFETY_PLAN.map((item, index) => ({ ...item, id: `sample-${index}`, createdAt }));
}
