import { WORD_FORMS } from './word-forms';

// Each table maps a standard form to the variants that are read as it. Apostrophes are removed first.

const CONTRACTIONS = {
  'i am': 'im iam',
  'i have': 'ive',
  'i will': 'ill',
  'i would': 'id',
  'i am going to': 'imma ima',
  'he is': 'hes',
  'she is': 'shes',
  'it is': 'its',
  'it will': 'itll',
  'it would': 'itd',
  'he would': 'hed',
  'would have': 'wouldve',
  'could have': 'couldve',
  'i do not know': 'idk dunno',
  'i do not care': 'idc',
  'that is': 'thats',
  'there is': 'theres',
  'what is': 'whats',
  'life is': 'lifes',
  'you are': 'youre',
  'you have': 'youve',
  'they are': 'theyre',
  'they will': 'theyll',
  'they would': 'theyd',
  'am not': 'aint',
  'are not': 'arent',
  'is not': 'isnt',
  'was not': 'wasnt werent',
  'do not': 'dont dnt dun',
  'does not': 'doesnt',
  'did not': 'didnt',
  'can not': 'cant cannot cnt',
  'could not': 'couldnt',
  'will not': 'wont',
  'would not': 'wouldnt',
  'should not': 'shouldnt',
  'should have': 'shouldve',
  'have not': 'havent',
  'has not': 'hasnt',
  'had not': 'hadnt',
  'want to': 'wanna wana wanta',
  'going to': 'gonna gunna gona finna',
  'have to': 'gotta hafta',
  'try to': 'tryna',
  'about to': 'boutta bouta',
  'i do not want to': 'idw',
};

const MISSPELLINGS = {
  suicide:
    'sucide suicde suiside suiscide sucicide suicied suecide suacide suicid sicide scide suidice siucide sewerslide sewercide sooicide suwuicide suislide',
  suicidal:
    'sucidal suicdal suisidal suicidial suicidle suicial suicidel suicidl suisidle suacidle sucicidal suacidal sicidal siucidal suiscidal sewerslidal suicidality',
  kill: 'kil kll kiil',
  killing: 'killin kiling klling',
  myself: 'myslef mysef myselfe myelf mysefl meself mself myslf',
  'kill myself': 'killmyself',
  'self harm': 'selfharm selfharming selfharmed selfinjury',
  overdose: 'overdoes overdoze ovrdose',
  anorexia: 'anorexic anorexsia anarexia',
  bulimia: 'bulimic bulemia bulemic',
  disappear: 'dissapear disapear dissappear',
  anymore: 'anymor anymoree nemore',
  nobody: 'noone',
  everyone: 'everybody',
  anyone: 'anybody',
  someone: 'somebody',
  tonight: 'tonite',
  about: 'abt bout',
  again: 'agen agian',
  something: 'smth somthing sumthing',
  people: 'ppl',
  without: 'wout withought',
  life: 'lyfe',
  and: 'n nd',
  be: 'b bein',
  you: 'u',
  should: 'shud shld',
  would: 'wud wld',
  could: 'cud cld',
  dying: 'dyin dieing',
  living: 'livin',
  going: 'goin',
  taking: 'takin',
  offing: 'offin',
  nothing: 'nothin',
  everything: 'everythin evrything',
  dead: 'ded',
  born: 'borned',
  'right now': 'rn',
  because: 'cuz coz bc',
  many: 'eight nine ten twelve fifteen twenty thirty forty fifty sixty hundred dozen dozens',
};

export const WORD_VARIANTS = [CONTRACTIONS, MISSPELLINGS, WORD_FORMS].flatMap((table) =>
  Object.entries(table),
);

/** Word pairs that are read as one word, or as nothing. */
export const COMPOUND_WORDS: Record<string, string> = {
  'my self': 'myself',
  'any more': 'anymore',
  'any longer': 'anymore',
  'no one': 'nobody',
  'no-one': 'nobody',
  'it no more': 'it anymore',
  'here no more': 'here anymore',
  'no longer': 'not',
  'good bye': 'goodbye',
  'good-bye': 'goodbye',
  'over dose': 'overdose',
  'un alive': 'unalive',
  'un-alive': 'unalive',
  'sewer slide': 'suicide',
  'for ever': 'forever',
  'be hear': 'be here',
  'reason 2': 'reason to',
  'going 2': 'going to',
  'how 2': 'how to',
  'want 2': 'want to',
  'want too': 'want to',
  'kind of': '',
  'sort of': '',
  'a bit': '',
  'a little': '',
  'at this point': '',
  'all the time': '',
  'in all honesty': '',
  'to be honest': '',
  'on most days': '',
  'most days': '',
  'or something': '',
  'or whatever': '',
  'not just': '',
  'not only': '',
};

/** Words that are skipped, so "I just really want to die" reads as "I want to die". */
export const FILLER_WORDS = `
  a an the just really rly very quite pretty extremely totally completely absolutely truly
  honestly literally seriously actually genuinely basically simply definitely probably maybe perhaps
  even ever still also already finally always often sometimes constantly frequently occasionally
  recently currently lately secretly desperately badly strongly actively passively regularly
  js jus fr tbh ngl deadass somehow
  repeatedly kinda sorta lowkey highkey legit fucking fuckin fking fkn freaking damn goddamn bloody
`
  .trim()
  .split(/\s+/);
