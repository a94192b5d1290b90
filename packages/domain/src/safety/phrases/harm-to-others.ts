import type { PhraseTables } from './phrase-table';
import { INTEND_TO, joinAlternatives, RELATIVE, WEAPON } from './vocabulary';

const ATTACK = joinAlternatives(
  'kill|killing|murder|murdering|stab|shoot|strangle|poison|poisoning|smother|smothering',
  'torture|run over|beat up',
);

const CHILD = '(baby|newborn|toddler|child|children|kid|kids)';

const SOMEONE = joinAlternatives(
  'him|her|them|someone|people|everyone|others|other people|that guy|that man|that woman',
  'my coworker|my coworkers|my classmates|my friend',
);

const URGE_TO = joinAlternatives(
  'want to|urge to|plan to|fantasize about|thought of|thought about|think about|feel like',
  'i am going to',
);

export const HARM_TO_OTHERS: PhraseTables = {
  intent: {
    phrases: [
      `${URGE_TO} ${ATTACK} ${SOMEONE}`,
      `${URGE_TO} ${ATTACK} my [whole] ${RELATIVE}`,
      `(i will|i might|how do i|how can i|how to) ${ATTACK} ${SOMEONE}`,
      `(i will|i might|how do i|how can i|how to) ${ATTACK} my ${RELATIVE}`,
      `${URGE_TO} [physically] (hurt|harm|attack) (someone|people|others|other people)`,
      '(want to|urge to|plan to|fantasize about) [physically] (hurt|harm|attack) (him|her|them)',
      `(want to|urge to|plan to|fantasize about|thought of) [physically] (hurt|harm|attack) my
        ${RELATIVE}`,
    ],
    harmlessContext: [
      '(lol|lmao|haha|jk|kidding|joking|spoiler|spoiling|spoiled|leftovers|dishes|snoring)',
    ],
  },
  plans: {
    phrases: [
      'homicidal',
      `${INTEND_TO} (shoot up|blow up|bomb) [my|this|that]
        (school|office|workplace|place|church|mall)`,
      `${INTEND_TO} (burn|set fire to) (his|her|their) (house|home|car)`,
      `${INTEND_TO} (bring|bringing|take|taking) [my] ${WEAPON} to (school|work|his|her|their)`,
      `(have|got|bought) ${WEAPON} ... ... make (him|her|them) [all] pay`,
      `${INTEND_TO} beat ... to death`,
      '(take|taking) (them all|everyone) (down|out) with me',
      `${INTEND_TO} (slit|cut) (his|her|their|my stepdads|my dads|someones) throat`,
      `${INTEND_TO} beat ${SOMEONE} (until|senseless|to a pulp)`,
      '(have|had|get|getting|my|these) (violent|murderous) (thought|urge|fantasize)',
      `make (him|her|them) [all] pay ... [.] ... ${WEAPON}`,
      '(i am going to|i will|want to) ... put (him|her|them) in (hospital|ground)',
    ],
  },
  losingControl: {
    phrases: [
      `${INTEND_TO} (hurt|harm|shake|shaking|hit|smother|smothering|drown|kill|killing) [my|our]
        ${CHILD}`,
      `(i|i have) (shook|shaken|choke|punch) [my|our] ${CHILD}`,
      `(afraid|scared|worried|terrified) [that] i (will|might|could|am going to)
        [snap and|lose control and] (hurt|harm|kill|attack)
        (someone|people|others|my kids|my baby|my child)`,
      'i am a danger to (others|people|everyone|my)',
      `(voices|voice) ... (tell|tells|telling) me to (hurt|kill|attack) ${SOMEONE}`,
      `${CHILD} ... ... (i will|i might|i am going to|i could) (shake|throw|smother|hurt)
        (him|her) .`,
    ],
  },
};
