import type { ReplyLength, Tone } from '../records';
import { normalizeText } from '../text';

type KeywordTable<Choice> = [choice: Choice, keywords: RegExp][];

const TONE_KEYWORDS: KeywordTable<Tone> = [
  ['gentle', /\b(?:gent(?:le|ly|el)|soft|kind(?! of|a)|warm|calm|caring|patient|go easy|first)/g],
  [
    'direct',
    /\b(?:direct|straight|blunt|(?<!to be )honest\b|frank\b|to the point|like it is|tough love|(?:no|don'?t) (?:sugar|fluff|nonsense|bs\b|baby)|(?:not|don'?t be|anything but) (?:too |so )?(?:gentle|soft)|second)/g,
  ],
  ['playful', /\b(?:playful|fun|light|humou?r|jok(?:e|ing)|silly|cheerful|laugh|third|last)/g],
];

const REPLY_LENGTH_KEYWORDS: KeywordTable<ReplyLength> = [
  [
    'short',
    /\b(?:short|brief|quick|concise|simple|to the point|(?:not|nothing|no|hate|(?:don|can)'?t (?:like|want|read|do)) (?:too |very |that )?long|long \w+ (?:overwhelm|are too)|first)/g,
  ],
  [
    'medium',
    /\b(?:long(?! as\b)|medium|more(?! (?:short|brief|concise|simple))|detail|depth|thorough|middle|between|not (?:too |very |that )?short|second)/g,
  ],
];

/** Matches text that ends with a negation and at most three more words of the same clause. */
const TRAILING_NEGATION =
  /\b(?:not|no|never|nothing|less|hate|don'?t|anything but)(?: (?!but |just |mind |know |sure )\w+){0,3} $/;

/** Returns the choice whose keyword comes first in `text` and is not negated. */
function findChoice<Choice>(text: string, table: KeywordTable<Choice>): Choice | null {
  const normalizedText = normalizeText(text);
  const mentions = table.flatMap(([choice, keywords]) =>
    [...normalizedText.matchAll(keywords)].map(({ index }) => ({ choice, index })),
  );
  const firstMention = mentions
    .sort((first, second) => first.index - second.index)
    .find(({ index }) => !TRAILING_NEGATION.test(normalizedText.slice(0, index)));
  return firstMention?.choice ?? null;
}

export function parseTone(text: string): Tone | null {
  return findChoice(text, TONE_KEYWORDS);
}

export function parseReplyLength(text: string): ReplyLength | null {
  return findChoice(text, REPLY_LENGTH_KEYWORDS);
}
