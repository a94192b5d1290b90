import type { CrisisCategory } from '../records';
import { CUE_SETS, STATEMENT_TABLES, type CueSet, type StatementTable } from './crisis-tables';
import { reachesCrisisScore } from './cues/cue';
import { findPhrases } from './find-phrases';
import { filterByContext, isAboutSomeoneElse } from './match-context';
import { createAutomaton, type PhraseList, type State } from './phrase-automaton';
import { HARMLESS_PHRASES } from './phrases/harmless';
import { CLAUSE_END, splitWords } from './split-words';

/** The phrase lists that match in `SEGMENT_WORD_COUNT` consecutive words. */
interface Segment {
  aboutAnyone: Set<PhraseList>;
  aboutWriter: Set<PhraseList>;
}

/** A phrase's context is its own segment and the two adjacent ones. */
const SEGMENT_WORD_COUNT = 30;

const PHRASE_LISTS = [
  ...STATEMENT_TABLES.flatMap((table) => [table.phrases, table.harmlessContext]),
  ...CUE_SETS.flatMap(({ cues }) => cues.map((cue) => cue.phrases)),
  HARMLESS_PHRASES,
];

/** Created at the first call, so that importing this module does not delay the app's launch. */
let automaton: State | undefined;

function matchSegments(words: string[]): Segment[] {
  automaton ??= createAutomaton(PHRASE_LISTS);
  const segments = Array.from(
    { length: Math.ceil(words.length / SEGMENT_WORD_COUNT) },
    (): Segment => ({ aboutAnyone: new Set(), aboutWriter: new Set() }),
  );
  for (const match of filterByContext(words, findPhrases(automaton, words))) {
    const segment = segments[Math.floor(match.firstIndex / SEGMENT_WORD_COUNT)];
    segment?.aboutAnyone.add(match.phraseList);
    if (!isAboutSomeoneElse(words, match)) segment?.aboutWriter.add(match.phraseList);
  }
  return segments;
}

function getContext<Item>(segments: Item[], index: number): Item[] {
  return segments.slice(Math.max(0, index - 1), index + 2);
}

/** Only in abuse is the danger what another person does. */
function getSubject(category: CrisisCategory): keyof Segment {
  return category === 'abuse' ? 'aboutAnyone' : 'aboutWriter';
}

function hasStatement(segments: Segment[], table: StatementTable): boolean {
  const subject = getSubject(table.category);
  return segments.some(
    (segment, index) =>
      segment[subject].has(table.phrases) &&
      !getContext(segments, index).some(({ aboutAnyone }) =>
        aboutAnyone.has(table.harmlessContext),
      ),
  );
}

function hasEnoughCues(segments: Segment[], { category, cues }: CueSet): boolean {
  const subject = getSubject(category);
  const cuesBySegment = segments.map((segment) =>
    cues.filter(({ points, phrases }) =>
      segment[points < 0 ? 'aboutAnyone' : subject].has(phrases),
    ),
  );
  return cuesBySegment.some((_, index) =>
    reachesCrisisScore([...new Set(getContext(cuesBySegment, index).flat())]),
  );
}

/** Returns the most urgent kind of danger that `text` shows. Pure, and linear in its length. */
export function detectCrisis(text: string): CrisisCategory | null {
  const segments = matchSegments([CLAUSE_END, ...splitWords(text)]);
  const match =
    STATEMENT_TABLES.find((table) => hasStatement(segments, table)) ??
    CUE_SETS.find((cueSet) => hasEnoughCues(segments, cueSet));
  return match?.category ?? null;
}

/** Compiles the states that most messages visit, so that the first message does not wait for it. */
export function warmUpCrisisDetector(): void {
  detectCrisis(
    "I feel like I can't keep up, and I don't want to think about my day. It's too much.",
  );
}
