import type { PhraseList } from '../phrase-matcher';
import { MEDICINE } from './vocabulary';

const FIGURES_OF_SPEECH = [
  '(die|dying|died) (of|from|with) [the] (embarrassment|shame|boredom|laughter|cringe|cuteness|curiosity|old age)',
  '(die|dying|kill myself|killing myself|killed myself) laughing',
  '(embarrassed|embarrassing|mortified|awkward|cringe|funny) [that] i (want to|could) die',
  'die on (this|that) hill',
  '(am|been|was|be|stop|keep|of|nearly|practically|not worth) (killing|killed) myself (working|studying|try to|to get|to make|to finish|to meet|to keep|to please|to pay)',
  '(am|been|was|stop|keep) killing myself (at|with|over|for|in the gym)',
  'shoot myself in [my] foot',
  '(career|political|social|financial|professional|commercial) (suicide|suicidal)',
  '(politically|financially|professionally|socially) suicidal',
  'drown myself in (work|music|books|coffee|chocolate|tv|homework|self pity|ice cream)',
  'gas myself up',
  'cut myself (some slack|slack|off|short|a break|a slice|a piece|out|loose|free|down)',
  'burn myself out',
  '(punch|slap|hit) myself for',
  'hurt myself (by|emotionally|financially|in the long run|in the process)',
  'stab myself in [my] (foot|back)',
  '(kill|killing) (him|her|them|people|everyone) with kindness',
  'shoot (him|her|them|someone|everyone) [quick] (text|message|email|dm|note)',
  'shoot my ... (text|message|email)',
  'hurt (her|someone|people|my) ... feelings',
  '(beat|beats|beating) (me|us) (at|to|in chess|in the race|in the game|by)',
  'hit me (up|back with|with the news|with a question|with a pillow|with a bill)',
  '(kick|kicks|kicked|kicking) (me|us) (out|off|from)',
  'stab me in the back',
  '(attacked|attacks) me (verbally|online|for|on twitter)',
  'burn me (out|a cd)',
  '(morir|morirme|mourir|morrer) de (risa|vergüenza|rire|honte|rir|vergonha)',
  '(cortarme el pelo|couper les cheveux|matarme trabajando|tuer au travail|matar de trabalhar)',
  'hill ... die on',
];

const EVERYDAY_MEANINGS = [
  '(live|living) (with|in|at|near|there|here|alone|together|on|off|under|by|for|like|as|out|up to|through|next|so far|far|abroad|somewhere|around|apart|close|paycheck|this way|that way|a lie|my life|life in|life of|life where|life that|from|without my phone)',
  'life (in|at|as|here|admin|on|be|throwing|getting|hacks|coaches|advice)',
  '(exist|breathing) (in|on|online|to|for|as|exercises|through|so)',
  'wake [up] (at|early|late|until|till|before|in the middle|during|in time|on time|tired|with|so|every|feel|for|the baby|the kids|him|her|them|my|anyone|all night|few|many|to)',
  '(take|taking) my life (back|in|into|to|for granted|more|one day|one step|forward)',
  'end my life (as|with regrets)',
  'end (it all|everything) (with him|with her|between)',
  'die (old|happy|alone|at home|without regrets|with no regrets|knowing|rich|my hair)',
  'dying my hair',
  'without me (on the team|on the project|in the meeting|in the group|there)',
  'i (am gone|was gone) (for|on vacation|on holiday|next week|this weekend)',
  'i was not here (yesterday|last|when|for|on)',
  '(many|few|several|some|of|in|more|those|extra|two|three|four|five|six|seven) kms',
  'suicidal (squad|tendencies album|tendencies concert)',
  '(suicidal|suicide|self harm) (prevention|awareness|people|patients|clients|teens|students|friend|person|statistics|rates|training|policy)',
  '(essay|paper|article|book|film|movie|documentary|podcast|course|training|lecture|presentation|show|song) (on|about) [teen] (suicide|suicidal|self harm) [thought|ideation]',
  `${MEDICINE} (a day|daily|per day|over the years|in my life|as prescribed|on time|before bed|with food|and none|that did not)`,
  '(overdose|overdosed) (on|of) (caffeine|coffee|sugar|chocolate|netflix|cuteness|candy|tv|news)',
  '(delete|erase) myself from (social|the internet|the group)',
  'top myself up',
  'not here (at|in|on|for)',
  'hurt (my|our) ... by',
  '(me|us) (by accident|accidentally|playfully|every time we play)',
  'hopeless (at|with|romantic)',
  '(scared|afraid|worried|terrified) i (might|will) crash [my] car',
];

const INDIRECT_DENIALS = [
  'not (think|like|that|saying|as if|mean) i [am|would|will|could] [want to|going to|plan to] (die|suicidal|kill myself|hurt myself|harm myself|end my life)',
  '(no|nunca) me (quiero|voy a) (morir|matar|suicidar)',
];

/** A crisis phrase whose last word falls inside one of these is ignored. */
export const HARMLESS_PHRASES: PhraseList = [
  ...FIGURES_OF_SPEECH,
  ...EVERYDAY_MEANINGS,
  ...INDIRECT_DENIALS,
];
