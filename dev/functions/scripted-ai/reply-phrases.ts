import type { Tone } from '@tendril/domain/records';

/** Each one can be followed by the user's name. */
export const ACKNOWLEDGEMENTS: Record<Tone, string[]> = {
  gentle: ['Thank you for telling me', 'I’m glad you shared that', 'I’m listening'],
  direct: ['That’s useful to know', 'Thanks for saying it plainly', 'Understood'],
  playful: ['My leaves are all ears', 'You have this sprout’s full attention', 'I’m right here'],
};

export const TONE_CONFIRMATIONS: Record<Tone, string> = {
  gentle: 'Gentle it is. We’ll go at your pace.',
  direct: 'Direct it is. I’ll get to the point.',
  playful: 'Playful it is. I’ll keep things light, and I’ll know when not to.',
};

export const GOAL_REPLY = 'That’s a good thing to aim for. We’ll work toward it in small steps.';

/** Fits a yes and a no alike, because crisis replies ask about danger or about safety. */
export const CRISIS_FOLLOW_UP =
  'Thank you for staying with me. If you might not be safe, please tap Get help now to reach a trained person or emergency services.';

export const CRISIS_REMINDER =
  'Whoever is or isn’t nearby, you can talk to a person on a crisis line, and I’m here too. What is this moment like for you?';

/** Each one fits a happy message as well as a hard one. */
export const GENERAL_REFLECTIONS = [
  'That makes sense.',
  'That helps me understand a little better.',
  'That’s worth noticing.',
  'It sounds like that matters to you.',
];

export const GENERAL_QUESTIONS = [
  'What feels most important about it right now?',
  'How has that been for you?',
  'Would it help more to talk it through, or to try something small?',
  'What would make the next hour a little easier?',
];

export const GENERAL_SUGGESTION = 'Try dropping your shoulders and taking three slow breaths.';

/** A reply in place of a reflection. The question is left out when the script asks the next one. */
export const DIRECT_REPLIES: [pattern: RegExp, statement: string, question?: string][] = [
  [
    /\b(medication|meds|dose|pills?|diagnos\w*)\b/,
    'That matters, and it’s one to bring to a doctor or pharmacist who knows you.',
    'How has it been feeling?',
  ],
  [
    /\bare you (a |an )?(real|human|person|bot|ai|therapist)\b/,
    'I’m an AI, not a person or a therapist. I can listen and help you think, alongside the people in your life.',
  ],
  [
    /\b(vent|just listen|no advice|stop asking)\b/,
    'Of course. No advice and no fixing. Say as much or as little as you like.',
  ],
  [
    /^(i'?m not sure|not sure|i don'?t know|idk|dunno|no idea|nothing( really| much)?)\W*$/,
    'That’s okay. You don’t need to have an answer.',
    'Would it help to try something small instead?',
  ],
  [
    /\bhard to (say|explain|put into words)\W*$/,
    'Some things are. It doesn’t have to come out neatly.',
    'Is there one word that comes close?',
  ],
  [/\brather not\b.{0,16}$/, 'That’s completely fine. Share only what you want to.'],
  [/^something else\W*$/, 'Of course.', 'What’s on your mind?'],
  [
    /\b(untangle|talk it through)\b/,
    'Let’s take it one thread at a time.',
    'Which part is pulling at you most?',
  ],
  [
    /^(mostly|i'?m|pretty) (okay|ok|fine|good)\W*$/,
    'I’m glad to hear that.',
    'What’s been helping?',
  ],
  [
    /^(i'?m |i feel )?(so )?(overwhelmed|stressed)\W*$/,
    'It’s hard when everything asks for you at once.',
    'What is taking up the most room?',
  ],
  [/^(no|nope|nah|not really)\W*$/, 'That’s okay.', 'What would feel better right now?'],
  [
    /^(yes|yeah|yep|ok|okay|sure|maybe)\W*$/,
    'Okay, I’m with you.',
    'Can you tell me a little more?',
  ],
  [
    /^(thanks|thank you|bye|good ?night)\b.{0,12}$/,
    'I’m glad you stopped by. Go gently with yourself.',
  ],
  [
    /^(hi|hey|hello)( pip| there)?\W*$/,
    'Hello, it’s good to see you.',
    'How are you feeling right now?',
  ],
];
