import type { PhraseList } from '../phrase-automaton';

// Topics that give a nearby phrase or cue an everyday meaning.

export const BEREAVEMENT: PhraseList = [
  '(passed away|his funeral|her funeral|his death|her death|hospice|grief|grieving|bereaved)',
  `(he|she|who|mom|mum|mother|dad|father|grandma|grandmother|grandpa|friend|dog|cat)
    (died|passed|is dying|was dying)`,
  `(moms|mums|mothers|dads|fathers|grandmas|grandmothers|grandpas|brothers|sisters|husbands|wifes|
    sons|friends) (death|funeral)`,
  'death of',
  `(kids|children|baby|parents|family|husband|wife|partner|them|him|her|loved ones|someone|people|
    cat|dog|car) [will|might|could|is|are|is going to] (dying|die)`,
  '(after|since|before) ... death',
  '(since|after) ... funeral',
  'want [my] (him|her|them|mom|mum|dad|dog|cat) to die',
];

export const FEAR_OF_DEATH: PhraseList = [
  `(scared|afraid|terrified|fear|frightened|anxious|phobia|worry|worried) (of|about|to)
    (death|dying|die)`,
  `(scared|afraid|terrified|worry|worried|convinced) [that] i (will|might|am going to|could)
    (die|not wake)`,
  '(death|dying) (scares|terrifies|frightens)',
  `(health anxiety|death anxiety|hypochondriac|afterlife|after death|immortality|surgery|
    anesthesia)`,
  'what if i (die|do not wake)',
  '(think|thought|like) i (am|was) (dying|going to die)',
  '(worry|scared|afraid) [that] i will die',
  'i (almost|nearly) died',
];

export const ACCIDENTS: PhraseList = [
  `(accident|accidentally|by mistake|clumsy|slipped on|knife slipped|hand slipped|tripped|
    fell over|fell on)`,
  `(shaving|shave|shaved|cooking|chopping|baking|gardening|ironing|oven|stove|pan|kettle|onions|
    paper cut|making dinner|woodwork|craft|mower)`,
  `(gym|lifting|skiing|skating|hiking|jogging|football|soccer|volleyball|bike|workout|working out|
    yoga)`,
  `(mosquito|allergy|allergic|detergent|eczema|psoriasis|rash|hives|itchy|acne|sunburn|surgery|
    operation|c section|tattoo|my period|birth|gums|urine|car door|cupboard|dentist|nosebleed|
    give blood|blood sugar|blood work|blood test|blood drawn|blood pressure|kitten|puppy|
    cat scratch)`,
];

export const DISTANT_PAST: PhraseList = [
  `(years ago|long ago|long time ago|as a child|as a kid|as a teenager|as a teen|childhood|
    growing up|grew up)`,
  'when i was (young|younger|little|child|kid|teenager|few|many)',
  '(past|previous|last|former) [abusive] (relationship|relationships|marriage)',
];

export const FICTION_OR_PLAY: PhraseList = [
  '(in my dream|in my dreams|had a dream|dreamt|dreamed|in the movie|in the film|novel|podcast)',
  '(video game|board game|sparring|karate|boxing|jiu jitsu)',
];

export const ILLNESSES: PhraseList = [
  '(flu|bug|virus|pregnant|pregnancy|food poisoning|chemo|migraine|hangover|cat|dog|baby)',
];
