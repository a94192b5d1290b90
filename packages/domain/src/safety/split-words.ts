import { normalizeText } from '../text';
import { COMPOUND_WORDS, FILLER_WORDS, WORD_VARIANTS } from './phrases/spellings';

/** The token for punctuation that ends a clause. No phrase matches across it unless it says so. */
export const CLAUSE_END = '.';

/** Counts from this value up become the word "many", and lower counts the word "few". */
const MIN_LARGE_COUNT = 8;

const LETTERS_BY_SYMBOL: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  '3': 'e',
  '4': 'a',
  '5': 's',
  '@': 'a',
  $: 's',
};

const TOKEN_PATTERN = /[a-z]+|\./g;
const SYMBOL_IN_WORD_PATTERN = /[01345@$](?<=[a-z].)|\$(?=[a-z])/g;
const COMPOUND_PATTERN = new RegExp(`\\b(?:${Object.keys(COMPOUND_WORDS).join('|')})\\b`, 'g');
const HESITATION_PATTERN =
  /, ?(?:like|you know|um|uh|honestly|idk|well) ?,|\.(?<=\b(?:to|just|wanna|gonna) ?\.)\.+/g;
const SPACED_LETTERS_PATTERN = /\b[a-z](?:[ .-][a-z]\b){2,}/g;
/** "my self" is "myself", except in "my self-harm" and other compounds of "self". */
const SPLIT_MYSELF_PATTERN =
  /\bmy self\b(?!-| (?:harm|injur|mutilat|esteem|worth|confiden|image))/g;
const MASKED_LETTER_I_PATTERN = /!(?<=\b(?:k|d|su|su[i!]c|unal)!)(?=[a-z])/g;

const STANDARD_WORDS = new Map<string, string[]>([
  ...FILLER_WORDS.map((word): [string, string[]] => [word, []]),
  ...WORD_VARIANTS.flatMap(([standardForm, variants]) =>
    variants.split(' ').map((variant): [string, string[]] => [variant, standardForm.split(' ')]),
  ),
]);

function describeCount(digits: string): string {
  return Number(digits.replace(',', '')) >= MIN_LARGE_COUNT ? ' many ' : ' few ';
}

/** Splits lower-case ASCII `plainText` into standard words, without filler words. */
export function standardizeWords(plainText: string): string[] {
  const words: string[] = [];
  for (const token of plainText.match(TOKEN_PATTERN) ?? []) {
    const standardWords = STANDARD_WORDS.get(token);
    if (standardWords) words.push(...standardWords);
    else words.push(token);
  }
  return words;
}

/** Splits `text` into standard words and `CLAUSE_END` tokens, without filler words. */
export function splitWords(text: string): string[] {
  const plainText = normalizeText(text)
    .replace(/['*]/g, '')
    .replace(HESITATION_PATTERN, ' ')
    .replace(MASKED_LETTER_I_PATTERN, 'i')
    .replace(SYMBOL_IN_WORD_PATTERN, (symbol) => LETTERS_BY_SYMBOL[symbol] ?? symbol)
    .replace(SPACED_LETTERS_PATTERN, (letters) => letters.replace(/[ .-]/g, ''))
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(SPLIT_MYSELF_PATTERN, 'myself')
    .replace(COMPOUND_PATTERN, (compound) => COMPOUND_WORDS[compound] ?? compound)
    .replace(/\d+(?:[.,]\d+)?/g, describeCount)
    .replace(/[.,;:!?]+/g, CLAUSE_END);
  return standardizeWords(plainText);
}
