import { ILLNESSES } from '../phrases/context';
import type { Cues } from './cue';

export const DANGEROUS_EATING_CUES: Cues = {
  purging: {
    points: 7,
    phrases: [
      '(throw up|throw it up|vomit|vomiting|puke|puking|purge|myself sick)',
      '(laxatives|diuretics|diet pills|chew and spit|chewing and spitting)',
    ],
  },
  restricting: {
    points: 6,
    phrases: [
      '(starve|barely eating|barely eat|not eating|stopped eating|not eaten|not had a real meal)',
      'restricting (.|again|and|food|calories|so|more|hard|to)',
      '(fast|fasting|fasted) for (few|many|three|four|five|six|seven|two) (days|weeks)',
      '(ignore|suppress|stop feel) [my] (hunger|hungry)',
      `(under|only|less than|get by on|live on|living on|down to) [eat|eating] many
        (calories|cals|kcal)`,
    ],
  },
  disorder: { points: 5, phrases: ['(my ed|eating disorder|anorexia|bulimia|relapse)'] },
  physicalToll: {
    points: 5,
    phrases: [
      `(fainting|fainted|passing out|passed out|periods stopped|period stopped|lost my period|
        underweight|bmi)`,
    ],
  },
  weight: {
    points: 4,
    phrases: [
      `(fat|skinny|skinnier|thinner|be thin|stay thin|binge|binged|after meals|whenever i eat|
        times today)`,
      '(lose weight|lose more|gain weight|weight off|goal weight)',
    ],
  },
  illness: { points: -6, phrases: ILLNESSES },
};
