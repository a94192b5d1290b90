import { MAX_NAME_LENGTH } from '../limits';
import { collapseWhitespace, normalizeText } from '../text';

const MAX_NAME_WORD_COUNT = 5;

/** Punctuation, emoji, conjunctions and a new "I", but not the period of a title or an initial. */
const CLAUSE_SEPARATOR =
  /[^\p{L}\p{M}\p{N} '.-]|(?<!\b(?:dr|mr|mrs|ms|mx|[a-z]))\.| -+ | (?:and|but|or|if) | (?=(?:i|i'?m|i'?ve) )/iu;
/** Double quotes, and the invisible parts of an emoji. */
const IGNORED_CHARACTERS = /["“”„«»]|\u200D|\uFE0F/g;

const GREETING =
  'hi+|hey+|hello|hiya|yo|hola|bonjour|salut|hallo|olá|good (?:morning|afternoon|evening)';
const INTERJECTION = 'u+m+|u+h+|h+m+|oh|well|ok|okay|yes|yeah|no|sure|just|maybe|please';
const COURTESY = 'please|pls|thanks|thank you|nice to meet you|how are you|i guess|btw|lol|haha';
const LEADING_FILLER = new RegExp(
  `^(?:(?:(?:${GREETING})(?: there)?(?: pip)?|${INTERJECTION}|${COURTESY}|name$)(?: |$))+`,
  'i',
);
const TRAILING_FILLER = new RegExp(` (?:${COURTESY})(?: .*)?$`, 'i');

/** In order of precedence: "My name is Samantha, but call me Sam" gives Sam. */
const EXPLICIT_NAME_PATTERNS = [
  /(?<!(?:n'?t|not|never) )\b(?:calls? me|go by|i prefer) (?:just )?(.+)/i,
  /^(\S+) (?:is fine|will do|for short)$/i,
  /\b(?:name(?: is|'?s)|i'?m called|me llamo|mi nombre es|m'appelle|hei(?:ß|ss)e|meu nome [ée]|me chamo) (.+)/i,
];

/** These also match "I'm Irish", so the earliest clause wins. */
const AMBIGUOUS_NAME_PATTERNS = [
  /^(?:i'?m|i am|it'?s|it is|this is|soy|ich bin) (?!(?:a|an|the) )(?:just )?(.+)/i,
  /^(\S+) (?:here|works|for now|is (?:good|great|ok|okay))$/i,
];

const NAME_SHAPE = /^\p{L}[\p{L}\p{M}\p{N} '.-]*$/u;

/** Words that mark a phrase as a feeling, a question or a refusal. */
const NON_NAME_WORDS = new Set(
  `i i'm im i'd i've me my you your it it's this that is are am was be been not no nope none nothing
  don't dont can't cant what why who how does whatever anything idk dunno skip pass name help need
  sorry so very really too pretty quite kind kinda bit of to at in with for here new just ok okay
  feel feeling having going doing trying looking struggling fine good bad awful terrible great
  tired exhausted stressed anxious overwhelmed sad depressed lonely alone scared worried nervous
  angry upset lost low down numb broken confused done ready burnt burned work life everything`.split(
    /\s+/,
  ),
);

/** Words of that list that are part of a longer name when capitalized, as in "Jess Low". */
const NAME_PARTS = new Set(['So', 'In', 'To', 'Low', 'Good']);

const REFUSAL =
  /\b(?:rather not|prefer not|don'?t want to|no name|anonymous|skip|doesn'?t matter|no thanks)\b|^(?:no|nope|none|nothing|pass)\W*$/;

function isName(candidate: string): boolean {
  const words = candidate.split(' ');
  if (!NAME_SHAPE.test(candidate) || words.length > MAX_NAME_WORD_COUNT) return false;
  const testedWords = words.length > 1 ? words.filter((word) => !NAME_PARTS.has(word)) : words;
  const hasNonNameWord = testedWords.some((word) => NON_NAME_WORDS.has(word.toLowerCase()));
  return testedWords.length > 0 && !hasNonNameWord && !isNameDeclined(candidate);
}

/** Keeps deliberate capitals, as in "McKay" and "JJ". */
function capitalizeName(name: string): string {
  const isLowerCase = name === name.toLowerCase();
  const isUpperCase = name === name.toUpperCase() && name.length > 2;
  if (!isLowerCase && !isUpperCase) return name;
  return name
    .toLowerCase()
    .replace(/(?<=^|[ .-]|\b[od]')\p{L}/gu, (letter) => letter.toUpperCase());
}

function splitClauses(text: string): string[] {
  return text
    .normalize('NFC')
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[^\S\n]+/g, ' ')
    .split(CLAUSE_SEPARATOR)
    .map((clause) => collapseWhitespace(clause.replace(/(?<!\S)'|'(?!\S)/g, '')))
    .map((clause) => clause.replace(LEADING_FILLER, '').replace(TRAILING_FILLER, ''))
    .filter((clause) => clause !== '');
}

export function isNameDeclined(text: string): boolean {
  return REFUSAL.test(normalizeText(text));
}

/** Finds the name in an answer to "What should I call you?". Returns null when it holds none. */
export function parseName(text: string): string | null {
  const clauses = splitClauses(text);
  const explicitNames = EXPLICIT_NAME_PATTERNS.flatMap((pattern) =>
    clauses.flatMap((clause) => pattern.exec(clause)?.[1] ?? []),
  );
  const probableNames = clauses.flatMap((clause, index) => [
    ...AMBIGUOUS_NAME_PATTERNS.flatMap((pattern) => pattern.exec(clause)?.[1] ?? []),
    ...(index === 0 ? [clause] : []),
  ]);
  const names = [...explicitNames, ...probableNames].filter(isName).map(capitalizeName);
  return names.find((name) => name.length <= MAX_NAME_LENGTH) ?? null;
}
