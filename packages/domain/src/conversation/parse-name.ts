import { MAX_NAME_LENGTH } from '../limits';
import { collapseWhitespace, normalizeText } from '../text';
import { FULL_NAMES, NAME_PARTS, NON_NAME_CLAUSES, NON_NAME_WORDS } from './non-name-words';

const MAX_NAME_WORD_COUNT = 5;

/** Punctuation, emoji, conjunctions and a new "I", but not the period of a title or an initial. */
const CLAUSE_SEPARATOR =
  /[^\p{L}\p{M}\p{N} '.-]|(?<!\b(?:dr|mr|mrs|ms|mx|[a-z]))\.| -+ | (?:and|but|or|if|from) | (?=(?:i|i'?m|i'?ve) )/iu;
/** Double quotes, and the invisible parts of an emoji. */
const IGNORED_CHARACTERS = /["“”„«»]|\u200D|\uFE0F/g;

const GREETING =
  'hi+|hey+|hello|hiya|yo|hola|bonjour|salut|hallo|olá|good (?:morning|afternoon|evening)';
const INTERJECTION =
  'u+m+|u+h+|h+m+|oh|well|ok|okay|yes|yeah|yep|no(?! one| preference)|sure|just|maybe|please';
const COURTESY =
  'please|pls|thanks|thank you|nice to meet (?:you|u)|how are you|i guess|btw|lol|haha';
const LEADING_FILLER = new RegExp(
  `^(?:(?:(?:${GREETING})(?: there)?(?: pip)?|${INTERJECTION}|${COURTESY}|name$)(?: |$))+`,
  'i',
);
const TRAILING_FILLER = new RegExp(` (?:${COURTESY}|(?:for )?now|for me|xx+|\\d+)(?: .*)?$`, 'i');

/** In order of precedence: "My name is Samantha, but call me Sam" gives Sam. */
const EXPLICIT_NAME_PATTERNS = [
  /(?<!(?:n'?t|not|never) )\b(?:calls? me|go by|i prefer) (?:just )?(.+)/i,
  /^(\S+)(?: is fine|'s fine| will do| would be \w+| for short)$/i,
  /\b(?:name(?: is|'?s)|i'?m called|me llamo|mi nombre es|m'appelle|hei(?:ß|ss)e|meu nome [ée]|me chamo) (.+)/i,
  /叫我?(.+)/,
];

/** These also match "I'm Irish", so the earliest clause wins. */
const AMBIGUOUS_NAME_PATTERNS = [
  /^(?:i'?m|i am|it'?s|it is|this is|soy|ich bin|je suis|(?:eu )?sou(?: [ao])?) (?!(?:a|an|the) )(?:just )?(.+)/i,
  /^(\S+) (?:here|works|is (?:good|great|ok|okay))$/i,
];

const NAME_SHAPE = /^\p{L}[\p{L}\p{M}\p{N} '.-]*$/u;

const ADJECTIVE_FORM = /^[a-z]{2,}(?:less|ful|[ai]ble)$/i;

/**
 * Forms that follow "I'm" more often as a state than as a name. A capital marks a name, as in
 * "I'm Blessing". The lookbehind spares Ahmed, Jared, Khaled, Saeed and Javed.
 */
const STATE_FORM = /^[a-z]{3,}(?:ing|ous|(?<![mrlevj])ed)\b/;

const REFUSAL =
  /\b(?:rather not|prefer not|don'?t want to|no name|no preference|anonymous|skip|doesn'?t matter|no thanks)\b|^(?:no|nope|nah|none|nothing|pass)\W*$/;

function isNonNameWord(word: string): boolean {
  return NON_NAME_WORDS.has(word.toLowerCase()) || ADJECTIVE_FORM.test(word);
}

function isNonNameClause(clause: string): boolean {
  return NON_NAME_CLAUSES.has(clause.toLowerCase()) && !FULL_NAMES.has(clause);
}

function hasStateForm(candidate: string): boolean {
  const isUpperCase = candidate === candidate.toUpperCase();
  return STATE_FORM.test(isUpperCase ? candidate.toLowerCase() : candidate);
}

function isName(candidate: string): boolean {
  const words = candidate.split(' ');
  if (!NAME_SHAPE.test(candidate) || words.length > MAX_NAME_WORD_COUNT) return false;
  const testedWords = words.length > 1 ? words.filter((word) => !NAME_PARTS.has(word)) : words;
  return testedWords.length > 0 && !testedWords.some(isNonNameWord) && !isNameDeclined(candidate);
}

/** Keeps deliberate capitals, as in "McKay" and "JJ". A keyboard adds the first one by itself. */
function capitalizeName(name: string): string {
  const isLowerCase = name.slice(1) === name.slice(1).toLowerCase();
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
  const clauses = splitClauses(text).filter((clause) => !isNonNameClause(clause));
  const explicitNames = EXPLICIT_NAME_PATTERNS.flatMap((pattern) =>
    clauses.flatMap((clause) => pattern.exec(clause)?.[1] ?? []),
  );
  const probableNames = clauses.flatMap((clause, index) => {
    const matches = AMBIGUOUS_NAME_PATTERNS.flatMap((pattern) => pattern.exec(clause)?.[1] ?? []);
    if (matches.length === 0 && index === 0) return [clause];
    return matches.filter((match) => !hasStateForm(match));
  });
  const names = [...explicitNames, ...probableNames].filter(isName).map(capitalizeName);
  return names.find((name) => name.length <= MAX_NAME_LENGTH) ?? null;
}
