import type { WrittenExercise } from './exercise';

export const WORRY_POSTPONEMENT: WrittenExercise = {
  id: 'worry-postponement',
  type: 'journaling',
  title: 'Park a worry',
  summary: 'Write a worry down and give it a time, so it can stop following you around.',
  durationSec: 180,
  needs: ['racingThoughts', 'sleep'],
  caution: 'If the worry is about someone’s safety, don’t park it. Tap Get help.',
  closing: 'It’s written down and it has a time. If it knocks early, you can tell it, “Not yet.”',
  steps: [
    {
      question: 'Which worry keeps coming back?',
      guidance: 'A line or two will do. You don’t have to solve it.',
      placeholder: 'I keep worrying that…',
    },
    {
      question: 'When will you give it ten minutes?',
      guidance: 'Pick a time and a place, well clear of bedtime.',
      placeholder: 'Tomorrow at six, at the kitchen table',
    },
    {
      question: 'What would you rather do until then?',
      guidance: 'Choose something to turn to when the worry shows up early.',
      placeholder: 'For now, I’ll…',
    },
  ],
};

export const BEDTIME_LIST: WrittenExercise = {
  id: 'bedtime-list',
  type: 'journaling',
  title: 'Tomorrow’s list',
  summary: 'Put tomorrow’s to-dos on the page, so you don’t have to hold them all night.',
  durationSec: 240,
  needs: ['sleep'],
  caution: 'It’s a place to put things down. Nothing on it is a promise.',
  closing: 'The list will be in your journal in the morning. You’re off duty until then.',
  steps: [
    {
      question: 'What’s waiting for you tomorrow?',
      guidance: 'Big or tiny, in any order. The more specific it is, the easier it is to put down.',
      placeholder: 'One thing on each line',
    },
    {
      question: 'Which one will you start with?',
      guidance: 'Name only its very first move.',
      placeholder: 'First, I’ll…',
    },
    {
      question: 'What can wait for another day?',
      guidance: 'There’s usually something.',
      placeholder: 'It’s fine to leave…',
    },
  ],
};

export const THREE_GOOD_THINGS: WrittenExercise = {
  id: 'three-good-things',
  type: 'journaling',
  title: 'Three good things',
  summary: 'Look back for a few moments that were good, or just a bit less hard.',
  durationSec: 180,
  needs: ['selfKindness', 'sleep'],
  caution: 'You don’t have to feel grateful. One thing is enough, and none is okay too.',
  closing: 'The hard parts of today were real, and they don’t have to be the whole story.',
  steps: [
    {
      question: 'What was one okay moment today?',
      guidance: 'It can be very small: a warm drink, a seat on the bus.',
      placeholder: 'There was a moment when…',
    },
    {
      question: 'Who or what made today a little easier?',
      guidance: 'A person, a pet, a song, the weather.',
      placeholder: 'It helped that…',
    },
    {
      question: 'What’s one thing you did that counts?',
      guidance: 'On some days, getting up is the thing.',
      placeholder: 'I managed to…',
    },
  ],
};

export const VALUES: WrittenExercise = {
  id: 'values',
  type: 'journaling',
  title: 'What matters to you',
  summary: 'Remember what you care about, and find one small way to move towards it.',
  durationSec: 300,
  needs: ['selfKindness'],
  caution: 'There are no right answers, and “I’m not sure yet” is a fine one.',
  closing: 'That’s a direction, so you can’t fall behind on it. Any small move that way counts.',
  steps: [
    {
      question: 'When did you last feel like yourself?',
      guidance: 'Where were you, and what were you doing? It can be a long time ago.',
      placeholder: 'I felt like me when…',
    },
    {
      question: 'What does that say you care about?',
      guidance:
        'Perhaps closeness, curiosity, fairness, making things or having fun. Leave out the shoulds.',
      placeholder: 'I care about…',
    },
    {
      question: 'How could you make room for it this week?',
      guidance: 'Think five minutes, not a new life.',
      placeholder: 'I could…',
    },
  ],
};
