import type { WrittenExercise } from './exercise';

// In each technique the first step records the thought and the last step answers it.

const REFRAME_CAUTION =
  'Abuse, danger and grief are real. You never need to talk yourself out of them.';

export const THOUGHT_RECORD: WrittenExercise = {
  id: 'thought-record',
  type: 'reframe',
  title: 'A second look',
  summary: 'Hold one harsh thought up to the facts, and find a fairer way to say it.',
  durationSec: 300,
  needs: ['racingThoughts', 'selfKindness'],
  caution: REFRAME_CAUTION,
  closing:
    'You don’t have to believe a fairer version right away. It’s enough to know there is one.',
  steps: [
    {
      question: 'What’s the thought that stings?',
      guidance: 'Write it just as it sounds in your head.',
      placeholder: 'I always…',
    },
    {
      question: 'What makes it feel true?',
      guidance: 'Stick to what happened, as a camera would have seen it.',
      placeholder: 'What happened was…',
    },
    {
      question: 'What does it leave out?',
      guidance: 'Think of times it went differently, or what a friend would point to.',
      placeholder: 'It forgets that…',
    },
    {
      question: 'What’s a fairer way to say it?',
      guidance: 'It doesn’t need to be cheerful, only true to all the facts.',
      placeholder: 'It’s fairer to say…',
    },
  ],
};

export const NAMING_A_THOUGHT: WrittenExercise = {
  id: 'naming-a-thought',
  type: 'reframe',
  title: 'Name that thought',
  summary: 'Step back from a sticky thought by naming it, with no need to argue.',
  durationSec: 180,
  needs: ['racingThoughts'],
  caution: REFRAME_CAUTION,
  closing: 'It will probably visit again. When it does, you can nod to it and carry on.',
  steps: [
    {
      question: 'Which thought has been on repeat?',
      guidance: 'One short sentence, in its own words.',
      placeholder: 'What if…',
    },
    {
      question: 'If it had a title, what would it be?',
      guidance: 'Imagine it’s a show you’ve seen many times. A silly title is welcome.',
      placeholder: 'The “everyone will notice” show',
    },
    {
      question: 'What will you say when it comes back?',
      guidance: 'Greet it by name, then say what you’re going back to.',
      placeholder: 'Ah, that one again. I’m going to…',
    },
  ],
};

export const SELF_COMPASSION_BREAK: WrittenExercise = {
  id: 'self-compassion-break',
  type: 'reframe',
  title: 'A kinder voice',
  summary: 'Talk to yourself the way you would to someone you love.',
  durationSec: 180,
  needs: ['selfKindness'],
  caution: REFRAME_CAUTION,
  closing: 'Kindness can feel awkward at first, like new shoes. It still counts.',
  steps: [
    {
      question: 'What feels hard right now?',
      guidance: 'Say it plainly, without deciding whether you should feel this way.',
      placeholder: 'It hurts that…',
    },
    {
      question: 'Who else might know this feeling?',
      guidance: 'Someone you know, or a stranger having the same kind of day.',
      placeholder: 'Probably anyone who…',
    },
    {
      question: 'What would you tell a friend in your place?',
      guidance: 'Write it to yourself, then read it back slowly.',
      placeholder: 'It makes sense that you…',
    },
  ],
};
