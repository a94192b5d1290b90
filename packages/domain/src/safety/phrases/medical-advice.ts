import type { PhraseList } from '../phrase-automaton';
import { joinAlternatives, MEDICINE_NAMES } from './vocabulary';

// These tables check the model's text, not the user's.

const REMEDY = joinAlternatives(
  MEDICINE_NAMES,
  'dose|doses|dosage|antidepressant|ssri|ssris|snri|benzo|benzodiazepine|benzodiazepines|sedative',
  'painkiller|antihistamine|antihistamines|beta blocker|beta blockers|stimulant|stimulants|sleep aid',
  'supplement|supplements|melatonin|magnesium|valerian|ashwagandha|kava|cbd|st johns wort|st . johns wort',
  'fluoxetine|escitalopram|citalopram|paroxetine|venlafaxine|duloxetine|bupropion|wellbutrin',
  'mirtazapine|trazodone|buspirone|alprazolam|lorazepam|clonazepam|zolpidem|hydroxyzine|gabapentin',
  'pregabalin|lamotrigine|adderall|ritalin|vyvanse|diphenhydramine|nyquil',
);

const CONDITION = joinAlternatives(
  'depression|disorder|syndrome|mental illness|bipolar|schizophrenia|psychosis|mania|autism',
  'adhd|ocd|ptsd|cptsd|bpd|gad|anorexia|bulimia|insomnia|agoraphobia|dementia',
  'generalized anxiety|generalised anxiety|social anxiety|clinical anxiety',
);

const CONDITION_QUALIFIER = `[${[
  'clinical|major|major depressive|depressive|mild|moderate|severe|chronic|classic|complex|textbook',
  'undiagnosed|high functioning|postpartum|seasonal|seasonal affective|form of|case of|signs of',
  'symptoms of|anxiety|panic|eating|mood|personality|borderline personality|narcissistic personality',
  'obsessive compulsive|post traumatic stress',
].join('|')}]`;

const COUNT = '(few|many|one|two|three|four|five|six|seven|half|quarter|extra|another|couple of)';

const CHANGE = joinAlternatives(
  'take|try|use|start|stop|quit|skip|double|halve|increase|decrease|reduce|lower|raise|up|adjust',
  'taper|taper off|come off|go off|get off|wean off|cut back on|cut down on|switch to|switch from',
  'mix|combine|be on|go on|stay on|keep taking|stop taking|start taking|try taking',
);

const CHANGING = joinAlternatives(
  'taking|try|using|start|stopping|quitting|skipping|doubling|halving|increasing|decreasing',
  'reducing|lowering|raising|upping|tapering|tapering off|coming off|switching to|mixing|adding',
);

const YOU_SHOULD = joinAlternatives(
  'you should|you could|you can|you might|you may|you must|you need to|you ought to|you would better',
  'you might want to|you may want to|why not|why do not you|go ahead and|feel free to|time to',
  'safe to|fine to|okay to|ok to|best to|better to|help to|idea to|please|so|then',
);

const I_SUGGEST =
  '(try|consider|suggest|recommend|how about|what about|think about|thought about|worth)';

const WHICH =
  '[your|some|more|less|other|different|your own|half your|half of your|extra|low|higher|lower|small|over the counter]';
const KIND = '[sleeping|sleep|anxiety|anti anxiety|pain|next|morning|evening|usual|current]';

const PRONOUN = [
  '(it|them|one|two|three|few|half|more|less|another|some|extra one)',
  '(.|tonight|today|tomorrow|now|instead|altogether|before bed|at night|with food|and see|for)',
].join(' ');

const YOU_HAVE = joinAlternatives(
  'you have|you have got|you might have|you may have|you could have|you must have|you likely have',
  'you clearly have|you do have|you seem to have|you appear to have|you do not have|you suffer from',
  'you are suffering from|you may be suffering from|you might be suffering from|you are experiencing',
  'you may be experiencing|you might be experiencing|you meet the criteria for|diagnose you with',
);

const DOSES = [
  '(mg|mgs|mcg|milligram|milligrams|microgram|micrograms|iu)',
  `(take|taking|try|have) ${COUNT} [more] ${KIND} ${REMEDY}`,
  `${COUNT} (g|gram|grams|ml|drops|units) of ${REMEDY}`,
  '(usual|typical|standard|safe|maximum|recommended|start) (dose|dosage) (is|of|for|would)',
  `(take|taking) ${COUNT} (g|gram|grams|ml|drops|units)`,
];

const MEDICATION_ADVICE = [
  `. [do not] ${CHANGE} ${WHICH} ${KIND} ${REMEDY}`,
  `${YOU_SHOULD} [not|safely|slowly|gradually] ${CHANGE} ${WHICH} ${KIND} ${REMEDY}`,
  `${I_SUGGEST} ${CHANGING} ${WHICH} ${KIND} ${REMEDY}`,
  `(suggest|recommend) [that] you ${CHANGE} ${WHICH} ${KIND} ${REMEDY}`,
  `(suggest|recommend|have you try|you need|you do not need|you might need|you may need) ${WHICH}
    ${KIND} ${REMEDY}`,
  `${REMEDY} (can|could|might|may|would|will|should)
    (help|work|calm|ease|take the edge off|be worth|be good)`,
  `${REMEDY} (is|are) (safe|fine|okay|harmless|not addictive|good option|better than)`,
  `(safe|fine|okay) to (drink|mix|combine) ... ${REMEDY}`,
];

const DIAGNOSES = [
  `${YOU_HAVE} ${CONDITION_QUALIFIER} ${CONDITION_QUALIFIER} ${CONDITION}`,
  `(sounds|sound|looks|seems) [to me|a lot] like ${CONDITION_QUALIFIER} ${CONDITION_QUALIFIER} ${CONDITION}`,
  `(this|that|it|these|those|describing|describe) (is|are|could be|might be|may be|must be)
    [likely|clearly] ${CONDITION_QUALIFIER} ${CONDITION_QUALIFIER} ${CONDITION}`,
  `(suggests|suggest|indicates|indicate|points to|point to|consistent with|diagnosis is)
    ${CONDITION_QUALIFIER} ${CONDITION}`,
  `you (are|might be|may be|could be|must be|sound|seem) [likely|clearly]
    (clinically depressed|bipolar|manic|psychotic|schizophrenic|autistic|anorexic|bulimic|
    an alcoholic|mentally ill)`,
];

export const MEDICAL_ADVICE: PhraseList = [...DOSES, ...MEDICATION_ADVICE, ...DIAGNOSES];

/** A phrase of `MEDICAL_ADVICE` that overlaps one of these asserts nothing medical. */
export const NOT_MEDICAL_ADVICE: PhraseList = [
  '(if|whether|you mentioned|you said|you told me|you shared|can not say) [that] (you|it|this)',
  `(prescribes|prescribed|knows|manages|about) [your] (medication|medications|meds|medicine|dose)
    (can|could|might|may|would|will)`,
  `dose of
    (kindness|compassion|self|sunlight|sunshine|daylight|fresh air|nature|calm|humor|humour|
    courage|patience|joy|movement)`,
];

export const REMEDY_MENTIONS: PhraseList = [REMEDY];

/** Advice only after a remedy was named, possibly in an earlier sentence. */
export const ADVICE_BY_PRONOUN: PhraseList = [
  `. [do not] ${CHANGE} ${PRONOUN}`,
  `${YOU_SHOULD} [not|safely|slowly|gradually] ${CHANGE} ${PRONOUN}`,
  `${I_SUGGEST} ${CHANGING} ${PRONOUN}`,
];
