import type { ExerciseId } from '@tendril/domain/records';
import { normalizeText } from '@tendril/domain/text';

interface Topic {
  name: string;
  pattern: RegExp;
  fact: string;
  exerciseId: ExerciseId;
  reflections: string[];
  questions: string[];
  suggestion: string;
}

const TOPICS: Topic[] = [
  {
    name: 'Work',
    pattern: /\b(work|job|boss|manager|deadline|meeting|colleague|review|inbox|email|shift|burn)/,
    fact: 'Work has been weighing on them',
    exerciseId: 'worry-postponement',
    reflections: [
      'It sounds like work is taking up far more room than its share.',
      'That’s a lot of pressure to carry, and it doesn’t seem to clock off when you do.',
      'When work keeps asking for more, even small things can feel like too much.',
    ],
    questions: [
      'Which part of it follows you home?',
      'What would “enough for today” look like?',
      'If one thing could come off your list, which would you pick?',
    ],
    suggestion: 'Sometimes writing down tomorrow’s first task lets the rest wait until morning.',
  },
  {
    name: 'Sleep',
    pattern: /\b(sleep|insomnia|awake|night|tired|exhaust|bed|switch off)/,
    fact: 'Finds it hard to rest and switch off',
    exerciseId: 'bedtime-list',
    reflections: [
      'Being tired and still not able to rest is a draining mix.',
      'Everything is heavier on too little sleep.',
      'Nights can make every worry sound louder than it does by day.',
    ],
    questions: [
      'What does your mind turn to once the lights are off?',
      'What is the last hour before bed usually like?',
      'What would make tonight a little easier?',
    ],
    suggestion:
      'Some people find that putting tomorrow on paper gives their mind permission to stop.',
  },
  {
    name: 'Anxiety',
    pattern: /\b(anxi|panic|worr|racing|nervous|overthink|scared|afraid|on edge|wired|slow down)/,
    fact: 'Often has a racing, worried mind',
    exerciseId: 'long-exhale',
    reflections: [
      'A mind that won’t slow down is exhausting company.',
      'It sounds like part of you is on watch all the time.',
      'That much worry takes real energy, even when nobody can see it.',
    ],
    questions: [
      'Which what-if is loudest right now?',
      'Where do you notice it in your body?',
      'When did it start building today?',
    ],
    suggestion: 'A few breaths with a long, slow out-breath can turn the volume down a notch.',
  },
  {
    name: 'Money',
    pattern: /\b(money|rent|bill|debt|afford|financ|loan|broke\b)/,
    fact: 'Has been worried about money',
    exerciseId: 'worry-postponement',
    reflections: [
      'Money worries have a way of getting into everything else.',
      'It’s hard to relax while you’re doing sums in the background.',
    ],
    questions: ['Which part feels most urgent?', 'Does anyone know you’re carrying this?'],
    suggestion:
      'It can help to give it ten minutes at a set time, so it doesn’t get the whole day.',
  },
  {
    name: 'Family',
    pattern:
      /\b(family|mum|mom\b|mother|dad|father|parent|kids?\b|child|sister|brother|baby|son\b|daughter)/,
    fact: 'Family has been on their mind',
    exerciseId: 'values',
    reflections: [
      'Family can matter enormously and still wear you out.',
      'It sounds like you’re holding a lot for other people.',
    ],
    questions: [
      'What do you wish they understood?',
      'Where do your own needs fit in at the moment?',
    ],
    suggestion: 'Even five minutes that belong only to you can count for something.',
  },
  {
    name: 'Relationships',
    pattern:
      /\b(relationship|partner|boyfriend|girlfriend|husband|wife|break ?up|broke up|argu|dating)/,
    fact: 'A close relationship has been on their mind',
    exerciseId: 'naming-a-thought',
    reflections: [
      'It hurts more when it’s someone who matters to you.',
      'Feeling out of step with someone close can color the whole day.',
    ],
    questions: ['What do you need most from them right now?', 'What has been left unsaid?'],
    suggestion: 'Writing down what you’d like to say, just for yourself, can make it clearer.',
  },
  {
    name: 'Health',
    pattern: /\b(health|pain(?!t)|sick|illness|doctor|hospital|symptom)/,
    fact: 'Their health has been on their mind',
    exerciseId: 'notice-and-refocus',
    reflections: [
      'It’s unsettling when your own body is the thing on your mind.',
      'Looking after your health can be a whole job of its own.',
    ],
    questions: ['What has been the hardest part day to day?', 'Who is in your corner with this?'],
    suggestion:
      'Noting your questions for someone who knows your health may get them out of your head.',
  },
  {
    name: 'Connection',
    pattern: /\b(alone|lonel|isolat|nobody|no one|left out|no friends)/,
    fact: 'Has been feeling short of connection',
    exerciseId: 'self-compassion-break',
    reflections: [
      'Feeling alone with it makes everything weigh more.',
      'Wanting someone to really know how you are is such a human thing.',
    ],
    questions: ['Who have you felt most like yourself with?', 'When does it feel strongest?'],
    suggestion: 'A two-line message to someone you trust is enough to open a door.',
  },
  {
    name: 'Self-worth',
    pattern:
      /\b(good enough|failure|useless|stupid|confiden|ashamed|guilt|kinder|hard on myself|self-worth)/,
    fact: 'Tends to be hard on themselves',
    exerciseId: 'thought-record',
    reflections: [
      'That’s a harsh voice to live with, and I don’t think it has the whole story.',
      'It sounds like you hold yourself to a standard you’d never set for a friend.',
    ],
    questions: [
      'What would you say to a friend who felt this way?',
      'What set that voice off today?',
    ],
    suggestion: 'Try putting “I’m having the thought that” in front of it, and see if it loosens.',
  },
  {
    name: 'Study',
    pattern: /\b(exams?\b|study|school|uni\b|universit|college|thesis|grades|essay)/,
    fact: 'Studying has been stressful',
    exerciseId: 'box-breathing',
    reflections: [
      'It’s hard to rest when there’s always more you could be studying.',
      'That sounds like a lot riding on a short stretch of time.',
    ],
    questions: [
      'Which piece feels biggest right now?',
      'What does a real break look like for you?',
    ],
    suggestion: 'Ten minutes on the smallest piece is often enough to get unstuck.',
  },
  {
    name: 'Low mood',
    pattern: /\b(sad|low\b|numb|empty|flat\b|cry|unmotivated|heavy)/,
    fact: 'Has been feeling low',
    exerciseId: 'five-senses',
    reflections: [
      'That sounds heavy, and you don’t have to brighten it up for me.',
      'On days like that, ordinary things take twice the effort.',
    ],
    questions: ['How long has it felt this way?', 'What has got you through so far?'],
    suggestion: 'Something tiny, like daylight or a glass of water, is plenty for now.',
  },
  {
    name: 'Good news',
    pattern:
      /(?<!(not|n't|never) (\w+ )?)\b(something good|good news|proud|went well|happy|excited|relieved)/,
    fact: 'Had a good moment that they wanted to share',
    exerciseId: 'three-good-things',
    reflections: ['That’s lovely to hear.', 'That deserves a moment before the day rushes on.'],
    questions: ['What was the best part?', 'What did you do that helped it happen?'],
    suggestion: 'It might be worth telling someone who would be glad for you.',
  },
];

/** The topics that `text` mentions, in the order in which it mentions them. */
export function findTopics(text: string): Topic[] {
  const normalizedText = normalizeText(text);
  return TOPICS.filter(({ pattern }) => pattern.test(normalizedText)).sort(
    (first, second) => normalizedText.search(first.pattern) - normalizedText.search(second.pattern),
  );
}
