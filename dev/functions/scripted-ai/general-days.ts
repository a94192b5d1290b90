import type { DayTemplate } from './day-template';

/** Days that suit anyone, in order of preference. */
export const GENERAL_DAYS: DayTemplate[] = [
  {
    topic: 'Stress',
    title: 'Your early signals',
    intention: 'notice more',
    exercise: 'notice-and-refocus',
    introduction: 'Stress whispers before it shouts. Today we learn what your whisper sounds like.',
    prompts: [
      'What is your first sign that it’s getting too much?',
      'What do you usually do next?',
    ],
    stepSuggestions: [
      'Drop my shoulders once this afternoon',
      'Pause for a breath between two tasks',
      'Note when my stress peaks today',
    ],
  },
  {
    topic: 'Thoughts',
    title: 'Is that the whole story?',
    intention: 'look again',
    exercise: 'thought-record',
    introduction: 'Tired minds jump to hard conclusions. Today we give one of them a second look.',
    prompts: ['Which thought has been on repeat lately?', 'What does that thought leave out?'],
    stepSuggestions: [
      'Catch one “always” or “never”',
      'Write down one fairer sentence',
      'Ask a friend how they see it',
    ],
  },
  {
    topic: 'Self-worth',
    title: 'Talking like a friend',
    intention: 'be kind',
    exercise: 'self-compassion-break',
    introduction: 'You hear your own voice more than any other. Today we warm it up a little.',
    prompts: [
      'What do you say to yourself after a mistake?',
      'What would someone who loves you say instead?',
    ],
    stepSuggestions: [
      'Say “this is hard” instead of scolding myself',
      'Leave myself a kind note',
      'Write down one thing I handled',
    ],
  },
  {
    topic: 'Boundaries',
    title: 'One kind “no”',
    intention: 'protect your time',
    exercise: 'values',
    introduction: 'Each yes costs a little time and energy. Today we choose where yours go.',
    prompts: [
      'What did you last agree to while wishing you hadn’t?',
      'What would a no make room for?',
    ],
    stepSuggestions: [
      'Say “let me get back to you” once',
      'Block ten minutes for myself',
      'Turn down one small thing',
    ],
  },
  {
    topic: 'Support',
    title: 'Letting someone in',
    intention: 'let someone in',
    exercise: 'long-exhale',
    introduction:
      'Things weigh less when someone else knows about them. Today we think about who that could be.',
    prompts: [
      'Who leaves you feeling a bit lighter?',
      'What makes it hard to tell them how you are?',
    ],
    stepSuggestions: [
      'Send a “thinking of you” text',
      'Answer “how are you?” honestly once',
      'Call someone for five minutes',
    ],
  },
  {
    topic: 'Rest',
    title: 'Rest you don’t earn',
    intention: 'take a break',
    exercise: 'muscle-release',
    introduction:
      'Rest isn’t a prize for finishing. Today we take some while the list is still long.',
    prompts: ['What really leaves you feeling rested?', 'What do you tell yourself when you stop?'],
    stepSuggestions: [
      'Look out of a window for a minute',
      'Lie down for five minutes',
      'Leave one chore for tomorrow',
    ],
  },
  {
    topic: 'Joy',
    title: 'Small good things',
    intention: 'notice the good',
    exercise: 'three-good-things',
    introduction:
      'Hard stretches still have decent moments in them. Today we catch one or two, with no pretending.',
    prompts: ['What was one okay moment this week?', 'What made it possible?'],
    stepSuggestions: [
      'Take a photo of something I like',
      'Eat one thing slowly',
      'Thank someone for something small',
    ],
  },
  {
    topic: 'Worry',
    title: 'A time for worrying',
    intention: 'let it wait',
    exercise: 'worry-postponement',
    introduction: 'Worry likes to interrupt. Today we give it an appointment instead.',
    prompts: ['Which worry interrupts you most?', 'Is it asking for action, or for comfort?'],
    stepSuggestions: [
      'Jot a worry down and leave it there',
      'Pick a ten-minute worry time',
      'Do the first two minutes of one task',
    ],
  },
  {
    topic: 'Mornings',
    title: 'A slower start',
    intention: 'begin softly',
    exercise: 'box-breathing',
    introduction:
      'The first minutes can set the pace for hours. Today we make them a little kinder.',
    prompts: [
      'What is the first thing you do after waking?',
      'How would you like mornings to feel?',
    ],
    stepSuggestions: [
      'Stretch before I check my phone',
      'Set out one thing the night before',
      'Have my first drink by a window',
    ],
  },
  {
    topic: 'Energy',
    title: 'What fills you up',
    intention: 'refuel',
    exercise: 'five-senses',
    introduction: 'Some things drain you and some give a little back. Today we sort a few of them.',
    prompts: ['What took the most out of you this week?', 'What gave a little back?'],
    stepSuggestions: [
      'Drink a glass of water',
      'Take a break before I need it',
      'Swap ten minutes of scrolling for fresh air',
    ],
  },
  {
    topic: 'Perfection',
    title: 'Good enough, on purpose',
    intention: 'ease up',
    exercise: 'naming-a-thought',
    introduction: 'High standards can turn into a heavy coat. Today we try loosening one button.',
    prompts: [
      'Where do you expect the most of yourself?',
      'What would happen if it were simply fine?',
    ],
    stepSuggestions: [
      'Send one message without rereading it',
      'Stop one task at good enough',
      'Let someone do it their way',
    ],
  },
  {
    topic: 'Attention',
    title: 'One thing at a time',
    intention: 'do one thing',
    exercise: 'notice-and-refocus',
    introduction:
      'Being pulled five ways is tiring in itself. Today we practice being in one place.',
    prompts: ['What pulls at your attention most?', 'When were you last happily absorbed?'],
    stepSuggestions: [
      'Close the tabs I’m not using',
      'Turn off one notification',
      'Do one chore with my full attention',
    ],
  },
  {
    topic: 'Play',
    title: 'Just because',
    intention: 'play a little',
    exercise: 'cyclic-sighing',
    introduction:
      'Not everything has to be useful. Today we make room for something pointless and nice.',
    prompts: ['What did you love doing as a child?', 'What last made you laugh?'],
    stepSuggestions: [
      'Doodle for two minutes',
      'Watch something that makes me laugh',
      'Take a different way home',
    ],
  },
  {
    topic: 'Setbacks',
    title: 'When a day goes wrong',
    intention: 'begin again',
    exercise: 'self-compassion-break',
    introduction:
      'Bad days will still come, and they don’t undo anything. Today we get ready for one.',
    prompts: [
      'What does a bad day look like for you?',
      'What has helped you find your feet before?',
    ],
    stepSuggestions: [
      'Name one comfort for bad days',
      'Write a note to read on a hard day',
      'Tell someone what helps me',
    ],
  },
  {
    topic: 'Strengths',
    title: 'What got you here',
    intention: 'take some credit',
    exercise: 'three-good-things',
    introduction: 'You have come through hard things before. Today we look at how you did it.',
    prompts: ['What is something hard that you got through?', 'What in you helped?'],
    stepSuggestions: [
      'Write down one strength of mine',
      'Accept a compliment with “thank you”',
      'List three things I finished',
    ],
  },
  {
    topic: 'Space',
    title: 'A corner of calm',
    intention: 'clear a corner',
    exercise: 'muscle-release',
    introduction:
      'Your surroundings talk to you all day. Today we make one small spot say something kind.',
    prompts: ['Where do you feel calmest?', 'What is it about that place?'],
    stepSuggestions: [
      'Open a window for a minute',
      'Clear one small surface',
      'Put something I love where I can see it',
    ],
  },
  {
    topic: 'Change',
    title: 'Not knowing yet',
    intention: 'stay steady',
    exercise: 'long-exhale',
    introduction:
      'Waiting without answers is hard work. Today we find what is steady in the meantime.',
    prompts: ['What is up in the air for you?', 'What will stay the same either way?'],
    stepSuggestions: [
      'Name three things that are steady',
      'Keep one small routine today',
      'Check for news only once',
    ],
  },
  {
    topic: 'Hope',
    title: 'Something to lean toward',
    intention: 'look ahead',
    exercise: 'values',
    introduction: 'A small thing ahead can pull you through a long week. Today we pick one.',
    prompts: ['What would you like more of next month?', 'What is the smallest piece of that?'],
    stepSuggestions: [
      'Write down one thing I’d enjoy',
      'Put one nice thing in my calendar',
      'Invite someone along',
    ],
  },
];
