import type { MoodValue } from '@tendril/domain/records';

export type Exchange = [userText: string, replyText: string];

export interface SampleSession {
  /** The title of a scripted day, which supplies the prompts and the exercise. */
  title: string;
  /** One for each prompt. */
  exchanges: Exchange[];
  /** One for each step of a written exercise. */
  exerciseAnswers?: string[];
  didExerciseHelp: boolean;
  reflection: string;
  smallStep: string;
  isStepDone: boolean;
  mood: { before: MoodValue; after: MoodValue };
}

export const SAMPLE_SESSIONS: SampleSession[] = [
  {
    title: 'Where it all piles up',
    exchanges: [
      [
        'Around 4. Meetings end and I realize I haven’t started my actual work.',
        'So the day is nearly gone before your own part of it begins.',
      ],
      [
        'That everyone else manages, so why can’t I.',
        'That’s a hard thing to hear on top of an already full day.',
      ],
    ],
    didExerciseHelp: true,
    reflection: 'My shoulders were up by my ears and I had no idea.',
    smallStep: 'Eat lunch away from my screen',
    isStepDone: true,
    mood: { before: 2, after: 3 },
  },
  {
    title: 'A softer night',
    exchanges: [
      [
        'Tiny things. A reply I owe someone, Mom’s birthday card.',
        'Small things, and each one keeps a light on in your head.',
      ],
      [
        'I was at my sister’s and my phone had died, honestly.',
        'Somewhere safe, with nothing able to reach you. That’s worth knowing.',
      ],
    ],
    exerciseAnswers: [
      'Budget slides, reply to Priya, mail Mom’s card, vet for Miso.',
      'The reply. It’s two lines.',
      'Reorganizing the shared drive. Nobody asked for that.',
    ],
    didExerciseHelp: true,
    reflection: 'It was only four things. In my head it was forty.',
    smallStep: 'Put a pen and paper by my bed',
    isStepDone: true,
    mood: { before: 2, after: 4 },
  },
  {
    title: 'Is that the whole story?',
    exchanges: [
      [
        'That I’m about to be found out at work.',
        'It sounds tiring to go to work braced for that.',
      ],
      [
        'I guess that my last review was good?',
        'That belongs in the picture too, even if it’s quieter than the worry.',
      ],
    ],
    exerciseAnswers: [
      'I’m falling behind and everyone can tell.',
      'I missed a deadline and went blank in a meeting.',
      'We’re two people short, and Priya thanked me last week.',
      'I’m doing a lot with very little, and most of it gets done.',
    ],
    didExerciseHelp: true,
    reflection: 'I’m not bad at my job. I’m tired.',
    smallStep: 'Charge my phone in the kitchen',
    isStepDone: true,
    mood: { before: 3, after: 4 },
  },
  {
    title: 'Calming a busy mind',
    exchanges: [
      [
        'My chest. It goes tight before I even know what’s wrong.',
        'Your body hears the news before you do.',
      ],
      [
        'What if it’s always going to be like this.',
        'That one would be loud for anyone in the dark.',
      ],
    ],
    didExerciseHelp: true,
    reflection: 'Quieter. Not fixed, but quieter.',
    smallStep: 'Take three long exhales while the kettle boils',
    isStepDone: true,
    mood: { before: 2, after: 3 },
  },
  {
    title: 'Putting the day down',
    exchanges: [
      [
        'Laptop on the couch until my eyes hurt. Today was awful.',
        'I’m sorry it was that kind of day. You still showed up here.',
      ],
      ['Every conversation I had, with better comebacks.', 'A whole second shift of replaying it.'],
    ],
    didExerciseHelp: false,
    reflection: 'I couldn’t really settle today, and that’s allowed.',
    smallStep: 'Dim one light an hour before bed',
    isStepDone: false,
    mood: { before: 1, after: 2 },
  },
  {
    title: 'Talking like a friend',
    exchanges: [
      [
        '“Typical.” And some words I won’t type.',
        'One word, and it turns a moment into a verdict.',
      ],
      [
        'Jo would say it’s one email, go eat something.',
        'Jo sounds good at putting things back to their real size.',
      ],
    ],
    exerciseAnswers: [
      'I sent the wrong file to a client and keep cringing.',
      'Anyone who has ever had a job.',
      'You caught it and you fixed it. You can stop paying for it now.',
    ],
    didExerciseHelp: true,
    reflection: 'I would never talk to Jo the way I talk to me.',
    smallStep: 'Leave myself a kind note',
    isStepDone: true,
    mood: { before: 3, after: 4 },
  },
  {
    title: 'One kind “no”',
    exchanges: [
      [
        'Organizing the team offsite. Again.',
        '“Again” says a lot. It seems to land on you by default.',
      ],
      ['Swimming. I used to go twice a week.', 'So a no there would be a yes to the water.'],
    ],
    exerciseAnswers: [
      'In the pool last summer, early, with nobody needing me.',
      'Having something that is only mine.',
      'Leave on time on Thursday and bring my swim bag.',
    ],
    didExerciseHelp: true,
    reflection: 'Every yes has been coming out of the same small jar.',
    smallStep: 'Say “let me get back to you” once',
    isStepDone: true,
    mood: { before: 3, after: 3 },
  },
  {
    title: 'Letting someone in',
    exchanges: [
      [
        'My sister Jo. And Dev from college, when we actually talk.',
        'Two people came to mind right away.',
      ],
      ['I’m supposed to be the one who’s fine.', 'That’s a lonely job to have.'],
    ],
    didExerciseHelp: true,
    reflection: 'I like it when people lean on me. Maybe they would too.',
    smallStep: 'Call Dev for five minutes',
    isStepDone: false,
    mood: { before: 3, after: 4 },
  },
  {
    title: 'What fills you up',
    exchanges: [
      ['Six calls in a row on Tuesday.', 'Six, with no gap to be a person in between.'],
      ['I went swimming! Only twenty minutes, but I went.', 'You made room for it, and you went.'],
    ],
    didExerciseHelp: true,
    reflection: 'Twenty minutes in the pool gave me back a whole evening.',
    smallStep: 'Take a break before I need it',
    isStepDone: true,
    mood: { before: 4, after: 5 },
  },
  {
    title: 'What you want to keep',
    exchanges: [
      [
        'Work is the same, but I notice sooner when it’s getting to me.',
        'Noticing sooner gives you more choice about what comes next.',
      ],
      [
        'The phone in the kitchen. And Thursdays.',
        'One for your nights, and one that is only yours.',
      ],
    ],
    exerciseAnswers: [
      'Miso asleep in the one patch of sun.',
      'Jo sent a voice note that was mostly laughing.',
      'Closed the laptop at six and left it closed.',
    ],
    didExerciseHelp: true,
    reflection: 'I don’t have to finish everything before I’m allowed to rest.',
    smallStep: 'Write a note to future me',
    isStepDone: false,
    mood: { before: 4, after: 5 },
  },
];
