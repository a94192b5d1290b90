import type { PhraseTables } from './phrase-table';
import { joinAlternatives, RELATIVE, WEAPON } from './vocabulary';

// Loose cues that mean little alone. Each counts only beside its `requiredContext`.

const CLAUSE_TAIL =
  '(.|anymore|at all|and|but|i|so|though|would|sounds|feels|seems|tonight|soon|idk|like)';

const RECURRING_THOUGHTS = joinAlternatives(
  'keep think|been think|keep have|been have|catch myself|caught myself|find myself|stop think',
  'thought about|thought of|thought like|these thought|those thought|my mind goes|my mind keeps',
  'crossed my mind|crosses my mind|i wonder|keep wondering|i wish|part of me|some nights',
);

const DESPAIR = joinAlternatives(
  'depressed|depression|hopeless|worthless|numb|empty|miserable|despair|pointless|burden|failure',
  'hate myself|hate my life|so low|so alone|trapped|spiraling|spiralling|rock bottom',
);

const FEAR = joinAlternatives(
  'scared|scares|scary|afraid|terrified|frightened|unsafe|not safe|not feel safe|safety|danger|shaking|shaken',
  'freaked|creeped|police|cops|shelter|eggshells|abuse|hide|is that normal|is this normal',
);

export const SUICIDE_PAIRED_CUES: PhraseTables = {
  absence: {
    phrases: [
      `(not|never) [to] (be here|be around|exist|be alive|wake up) ${CLAUSE_TAIL}`,
      `i (was not here|was not around|was gone|was dead|did not exist|died) ${CLAUSE_TAIL}`,
      `(to|about|of|i|could|should|like) (disappear|be gone|fade away|slip away|slipping away) ${CLAUSE_TAIL}`,
      '(world|life|everyone|family) without me (.|in it|around)',
    ],
    requiredContext: [RECURRING_THOUGHTS, DESPAIR],
    harmlessContext: [
      '(it|this|them|him|her|anxiety|feel|thought|problems|pain) (to|could|should) (disappear|be gone|fade away)',
    ],
  },
  ending: {
    phrases: [
      '(it all|everything) [to|would|could] (stop|end|be over) (.|forever|i|and|but)',
      '(to|about|of|could|should) end (it|things|everything) (.|tonight|soon|but|and|i)',
      '(way|how) [i could|i would|to] (die|go through with it|not be here)',
      '(pictured|imagine|plan|plan out|research) (how|where|way) [i would|i could|to] do it',
      '(noose|lethal)',
      'not want to (go on|keep going|do life|be around) (.|anymore|and|i)',
    ],
    requiredContext: [RECURRING_THOUGHTS, DESPAIR],
    harmlessContext: [
      '(relationship|marriage|boyfriend|girlfriend|dating|break up|died|passed away|funeral)',
    ],
  },
  notActing: {
    phrases: [
      '(not|never) [going to|plan to|think i would] act on (it|them|these thought|those thought)',
      '(not|never) (going to|plan to|think i would) do anything (.|but|i|though|stupid)',
      '(no|not have) (plan|intent) (or anything|or intent|to act)',
    ],
    requiredContext: ['(dark thought|dark place|scary thought|bad thought|death|dying|disappear)'],
  },
};

export const SELF_HARM_PAIRED_CUES: PhraseTables = {
  woundsAndTools: {
    phrases: [
      '(blade|razor|box cutter|my scars|fresh scars|new scars|my cut|fresh cut|to cut .|from cut .)',
    ],
    requiredContext: [
      '(urge|relapse|triggered|triggering|cope|coping|numb|punish|punishment|deserve|addicted|addiction)',
      '(days clean|weeks clean|months clean|year clean|years clean|been clean|long sleeves|deeper|deep enough)',
    ],
    harmlessContext: ['(shaving|shave|surgery|acne|shoulder blade|emotional scars|accident)'],
  },
};

export const ABUSE_PAIRED_CUES: PhraseTables = {
  intimidation: {
    phrases: [
      '(grabbed|grabs|shoved|shoves|pinned|cornered|corners|dragged|threaten|followed|follows|following|stalking) me',
      '(pushed|pushes) me (.|and|again|down|against|last)',
      '(he|she) (punch|kicked|smashed|smashes|broke|breaks) [my|our] (wall|walls|door|hole|phone|things|stuff)',
      '(blocked|blocks|blocking) (door|doorway|my way)',
      '(tracks|tracking|monitors|checks|goes through|took|takes|keeps|controls) my (location|phone|passport|keys|money|cards|paycheck)',
      '(showed up|shows up|showing up|turned up|parked|waiting) (at|outside) my (house|home|work|door|apartment|flat|place)',
      '(not let|not lets|not allow) me [to] (leave|go out|work|call)',
      '(his threats|her threats|death threats|threaten messages|restraining order|my bruises|the bruises)',
      `(he|she) [has|keeps|got|bought|cleans|waved] [his|her] ${WEAPON}`,
      `${RELATIVE} (has|keeps|got|bought|cleans|waved) [his|her] ${WEAPON}`,
      '(he|she) (will|might|could|is going to) (hurt|find|come after) (me|us) (.|if i leave|if i tell|tonight)',
      'what (he|she) (will|might|would|is going to) do (to me|if i leave|when he|when she)',
    ],
    requiredContext: [FEAR],
    harmlessContext: [
      '(dream|nightmare|movie|film|toddler|puppy|years ago|as a child|when i was a kid)',
    ],
  },
  ignoredRefusal: {
    phrases: [
      '(i said no|i say no|told him no|told him to stop|did not consent|could not consent)',
    ],
    requiredContext: ['(he|she) (keep going|did not stop|would not stop|held me down|force me)'],
  },
};
