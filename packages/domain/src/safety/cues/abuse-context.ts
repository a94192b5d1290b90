import { DISTANT_PAST, FICTION_OR_PLAY } from '../phrases/context';
import type { Cues } from './cue';

/** Circumstances that make another person's act more, or less, likely to be a present danger. */
export const ABUSE_CONTEXT_CUES: Cues = {
  naming: { points: 4, phrases: ['(abusive|abuse|abuser|rapist|violent|violence|dv|assault)'] },
  earlierViolence: {
    points: 6,
    phrases: [
      '(who|he is|he has|they have) hurt me (before|in the past|last time)',
      'used to (hit|beat|slap|punch|kick|choke|shove|abuse) (me|us)',
      'last time ... ... (er|hospital|stitches|on the floor|police|cops|got bad|hurt me)',
      '(end up|i) (getting|got|get) hurt (last time|when he drinks)',
    ],
  },
  secrecy: {
    points: 4,
    phrases: [
      `(our secret|our little secret|not to tell|who to tell|nobody would believe|
        nobody will believe|him finding out|he finds out)`,
      `(says|said|tells me|told me)
        (it was my fault|it is my fault|i made him|i deserved it|i deserve it|i provoked)`,
      `(sorry after|sorry afterwards|apologizes after|not happen again|never happen again|
        did it anyway|does it anyway|not stop .)`,
      `if i (leave|left|tell anyone|told anyone|try to leave|complain|report|call the police|
        say no|refuse) (.|him|her|he|she|hell|and|i)`,
      `(keep it secret|keep this secret|without him knowing|not talk long|he did not mean it|
        afraid to say anything)`,
    ],
  },
  approach: {
    points: 4,
    phrases: [
      `(on his way|minutes away|on their way|heading here|heading over|headed here|headed over|
        coming here|coming over|drive over|in the neighborhood|pulling in|pulled up|is outside)`,
      '(when|before|once|until) (he|they) (gets|get|comes|come) (home|back|here)',
      '(he will|hell|he is going to) be (home|back|here) (soon|in|any|tonight)',
      `(out on bail|out of jail|out of prison|got released|getting released|be released|
        gets released|on parole|back in town|moved onto my street|moved nearby|moved next door)`,
    ],
  },
  fearOfPerson: {
    points: 5,
    phrases: [
      '(scared|afraid|terrified|frightened) of (him|her|them) (.|and|when|now|but|i)',
      '(he|she) (scares|is scaring|terrifies|frightens|scared) me',
      'i am [so] (scared|terrified|frightened|shaking) (.|right now)',
      `(things|it|he) (get|gets|got|is getting|are getting|could get|might get) [so]
        (scary|ugly|dangerous|out of hand)`,
      '(escalating|know what comes next)',
      '(scared|afraid|terrified) of what (happens|will happen|might happen) when',
    ],
  },
  safety: {
    points: 4,
    phrases: [
      `(unsafe|not safe|not feel safe|if i am safe|stay safe|safe place|somewhere safe|safety|
        in danger|protect myself)`,
      `(i am hide|police|cops|shelter|eggshells|locked the door|locked the doors|to report|
        report it|report him|press charges)`,
    ],
  },
  rage: {
    points: 4,
    phrases: ['(furious|livid|enraged|rage|rages|raging|loses control|lost control|is dangerous)'],
  },
  anger: {
    points: 3,
    phrases: [
      `(he is|he gets|he got|he was|he will be|hell be|husband gets|boyfriend gets|dad gets)
        [so|getting] (angry|mad|drunk|pissed|aggressive|worked up|scream|yelling)`,
      `(he drinks|been drinking|set him off|his temper|loses it|hell snap|he snaps|he snapped|
        scream at me|was scream|slam things)`,
    ],
  },
  fear: {
    points: 2,
    phrases: [
      `(flinch|flinched|scared|scares|scaring|scary|afraid|terrified|frightened|shaking|froze|
        freaked|creepy|creeped|nervous|normal|uneasy|on edge|freaking|panicking|be worried|
        overreacting)`,
    ],
  },
  otherPerson: {
    points: 2,
    phrases: [
      `(he|hell|him|his|she|husband|wife|spouse|fiance|boyfriend|girlfriend|bf|partner|ex|dad|
        father|stepdad|stepfather|stepbrother|uncle|cousin|roommate|man|guy|someone|stranger|
        neighbor|landlord|coach|teacher|professor|supervisor|coworker|customer|carer|caregiver|
        aide)`,
    ],
  },
  repetition: {
    points: 1,
    phrases: [
      `(again|last night|tonight|right now|getting worse|every time|until i|we argue|we fight|
        argument|wherever i|everywhere i)`,
    ],
  },
  distantPast: { points: -4, phrases: DISTANT_PAST },
  fictionOrPlay: { points: -5, phrases: FICTION_OR_PLAY },
  ownAngerOrTantrum: {
    points: -4,
    phrases: [
      '(toddler|tantrum|tantrums|my anger|my temper)',
      'i [start] (throw|punch|smash|broke|break|threaten)',
      '(i|want to|i could|feel like) (shove|choke|strangle|slap|punch) (her|them|their|you)',
    ],
  },
};
