import type { DayTemplate } from './day-template';

/** Days for what the user named. `topic` is the name of a `Topic`. */
export const TOPIC_DAYS: DayTemplate[] = [
  {
    topic: 'Work',
    title: 'Where it all piles up',
    intention: 'set it down',
    exercise: 'long-exhale',
    introduction:
      'When everything is urgent, it blurs into one big weight. Today we look at what is really in the pile.',
    prompts: [
      'When in the working day does the pressure peak?',
      'What do you tell yourself when you fall behind?',
    ],
    stepSuggestions: [
      'Take one slow breath before opening my inbox',
      'Eat lunch away from my screen',
      'Write down tomorrow’s first task',
    ],
  },
  {
    topic: 'Work',
    title: 'More than your inbox',
    intention: 'look up',
    exercise: 'values',
    introduction: 'Work can crowd out the rest of you. Today we remember what else is there.',
    prompts: [
      'What did you enjoy before things got this busy?',
      'What do people value in you that isn’t about work?',
    ],
    stepSuggestions: [
      'Play one song I love',
      'Mute work alerts for an hour',
      'Give ten minutes to an old hobby',
    ],
  },
  {
    topic: 'Sleep',
    title: 'Putting the day down',
    intention: 'wind down',
    exercise: 'muscle-release',
    introduction: 'Rest comes more easily when the day has an ending. Today we give yours one.',
    prompts: [
      'What is your last hour before bed usually like?',
      'What does your mind pick up once it’s quiet?',
    ],
    stepSuggestions: [
      'Dim one light an hour before bed',
      'Charge my phone in the kitchen',
      'Read two pages in bed',
    ],
  },
  {
    topic: 'Sleep',
    title: 'A softer night',
    intention: 'go gently',
    exercise: 'bedtime-list',
    introduction: 'An unfinished list can keep a mind on duty. Today we let paper hold it.',
    prompts: [
      'What are you afraid of forgetting overnight?',
      'What was different on your last restful night?',
    ],
    stepSuggestions: [
      'Put a pen and paper by my bed',
      'Turn my clock to face the wall',
      'Get five minutes of morning daylight',
    ],
  },
  {
    topic: 'Anxiety',
    title: 'Calming a busy mind',
    intention: 'slow down',
    exercise: 'cyclic-sighing',
    introduction:
      'A racing mind is usually trying to protect you. Today we help it ease off a little.',
    prompts: [
      'Where do you feel worry first in your body?',
      'Which what-if gets loudest at night?',
    ],
    stepSuggestions: [
      'Take three long exhales while the kettle boils',
      'Write down one what-if',
      'Walk for five minutes without my phone',
    ],
  },
  {
    topic: 'Money',
    title: 'One number at a time',
    intention: 'make it smaller',
    exercise: 'worry-postponement',
    introduction:
      'Money worry grows in the dark. Today we give it edges, without having to solve it.',
    prompts: [
      'When do money thoughts usually turn up?',
      'Which part of it is in your hands this week?',
    ],
    stepSuggestions: [
      'Write down the one cost that worries me most',
      'Open one letter or statement',
      'Look up a free advice service',
    ],
  },
  {
    topic: 'Family',
    title: 'Room for you too',
    intention: 'make some room',
    exercise: 'notice-and-refocus',
    introduction:
      'It’s easy to come last when people lean on you. Today some of the care goes your way.',
    prompts: [
      'What do you carry for your family that goes unseen?',
      'What would you ask for if it were easy to ask?',
    ],
    stepSuggestions: [
      'Drink one cup of something sitting down',
      'Ask for help with one small chore',
      'Take five minutes alone outside',
    ],
  },
  {
    topic: 'Relationships',
    title: 'Saying what you need',
    intention: 'listen inward',
    exercise: 'naming-a-thought',
    introduction:
      'Close relationships stir up a lot. Today is only about hearing your own side clearly.',
    prompts: [
      'When do you feel most at ease with someone?',
      'What need of yours has been going quiet?',
    ],
    stepSuggestions: [
      'Finish the sentence “I need…” on paper',
      'Write a message I won’t send',
      'Talk to a friend who listens well',
    ],
  },
  {
    topic: 'Health',
    title: 'On your body’s side',
    intention: 'be patient',
    exercise: 'five-senses',
    introduction:
      'It’s tiring when your body needs so much attention. Today we meet it where it is.',
    prompts: [
      'What does your body seem to be asking for today?',
      'What makes a hard day slightly more bearable?',
    ],
    stepSuggestions: [
      'Get comfortable for two minutes',
      'Note one question for my next appointment',
      'Tell someone how I really feel today',
    ],
  },
  {
    topic: 'Connection',
    title: 'A little less alone',
    intention: 'reach out',
    exercise: 'self-compassion-break',
    introduction:
      'Loneliness is a sign that connection matters to you. Today we look for one small opening.',
    prompts: ['When in the week do you feel most alone?', 'Who would you be glad to hear from?'],
    stepSuggestions: [
      'Send someone a photo that made me smile',
      'Say hello to a neighbor',
      'Spend ten minutes somewhere with people',
    ],
  },
  {
    topic: 'Study',
    title: 'The next ten minutes',
    intention: 'start small',
    exercise: 'box-breathing',
    introduction:
      'A huge task is hard to begin. Today we find a piece that is small enough to pick up.',
    prompts: ['What are you putting off the most?', 'What would a good-enough version look like?'],
    stepSuggestions: [
      'Open my notes and read one page',
      'Work for ten minutes, then stop',
      'Plan one real break',
    ],
  },
  {
    topic: 'Low mood',
    title: 'One small spark',
    intention: 'find a spark',
    exercise: 'five-senses',
    introduction:
      'When you’re low, motivation often turns up after you start. Today we look for something tiny.',
    prompts: ['Which part of the day is least heavy?', 'What used to give you a little lift?'],
    stepSuggestions: [
      'Open the curtains',
      'Step outside for two minutes',
      'Make something simple that I like to eat',
    ],
  },
];
