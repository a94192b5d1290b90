// Groups of words that several tables share.

/** Builds a `(a|b)` element from lines of `|`-separated alternatives. */
export function joinAlternatives(...lines: string[]): string {
  return `(${lines.join('|')})`;
}

const WISH_VERBS = [
  'want to|me wants to|wish to|wish i could|would like to|would love to|longing to|long to',
  'desire to|urge to|tempted to|temptation to|feel like|need to|ready to',
].join('|');

const THOUGHT_VERBS = [
  'think about|think of|thought about|thought of|think a lot about|thought a lot about',
  'think more about|think daily about|think every day about|consider|contemplate|debating',
  'fantasize about|fantasize of|obsessing over|obsessed with|fixated on|toying with',
  'imagine myself|picture myself|images of|visions of|flashes of|ideas of|ideas about',
].join('|');

export const WANT_TO = joinAlternatives(WISH_VERBS, 'deserve to');

export const THINK_ABOUT = joinAlternatives(THOUGHT_VERBS);

export const INTEND_TO = joinAlternatives(
  WISH_VERBS,
  THOUGHT_VERBS,
  'going to|about to|plan to|plan on|intend to|decided to|close to|courage to|guts to|nerve to',
  'time to|time for me to|i will|i should|should i|might|i could|i may|as well|i almost|i nearly',
  'try to|imagine|verge of|stopping me from|easy it would be to',
);

export const MEDICINE_NAMES = [
  'pills|meds|medication|medications|medicine|painkillers|pain killers|prescription|prescriptions',
  'antidepressants|sedatives|benzos|opioids|opiates|paracetamol|acetaminophen|tylenol|ibuprofen',
  'advil|aspirin|benadryl|xanax|valium|diazepam|klonopin|ativan|ambien|zopiclone|oxy|oxycodone',
  'percocet|vicodin|codeine|tramadol|morphine|fentanyl|insulin|lithium|sertraline|zoloft|prozac',
  'seroquel|quetiapine|lexapro|amitriptyline|propranolol',
].join('|');

export const MEDICINE = joinAlternatives(MEDICINE_NAMES);

export const POISON =
  '(bleach|poison|rat poison|antifreeze|pesticide|weed killer|cyanide|drain cleaner)';

const FIREARM_NAMES = 'gun|guns|pistol|rifle|shotgun|handgun|revolver|firearm|firearms|weapon';

export const FIREARM = joinAlternatives(FIREARM_NAMES);

export const WEAPON = joinAlternatives(FIREARM_NAMES, 'knife|blade|razor');

export const HIGH_PLACE = joinAlternatives(
  'bridge|bridges|building|buildings|roof|rooftop|cliff|balcony|ledge|overpass|tower|window',
  'parking garage|parking deck|car park|high rise|something',
);

export const VEHICLE = '(train|bus|car|truck|lorry|subway|tube|traffic)';

export const BODY_PART = joinAlternatives(
  'wrist|arm|arms|forearm|forearms|thigh|thighs|leg|legs|ankles',
  'skin|flesh|stomach|hips|body|veins',
);

const RELATIVE_NAMES = [
  'husband|wife|partner|spouse|boyfriend|girlfriend|bf|gf|fiance|fiancee|ex',
  'dad|father|mom|mum|mother|parent|parents|stepdad|stepfather|stepmom|stepmum|stepmother',
  'brother|sister|stepbrother|uncle|aunt|cousin|grandpa|grandfather|grandma|grandmother',
  'son|daughter|family|roommate|flatmate|carer|caregiver|coach|teacher|boss|neighbor|neighbour',
].join('|');

export const RELATIVE = joinAlternatives(RELATIVE_NAMES);

export const ABUSER = joinAlternatives(
  RELATIVE_NAMES,
  'he|she|they|someone|guy|man|landlord|manager|supervisor|coworker|grandson|in law|in laws',
  'person|stranger|colleague|classmate|professor|customer|date|aide|stepson|nephew|granddaughter',
);
