import type { ExportedDocument } from '@tendril/domain/callables';
import { findExercise } from '@tendril/domain/exercises/catalog';
import { getMoodRatingId } from '@tendril/domain/ids';
import type { MoodPhase, MoodValue } from '@tendril/domain/records';

import { describeSessionMood, MOOD_VALUES } from '@/features/mood/session-mood';
import { formatDate } from '@/lib/format-date';

type Fields = ExportedDocument['fields'];

interface JournalPage {
  /** ISO 8601. */
  date: string;
  title: string;
  sections: [label: string, text: string][];
}

const DAY_PATH_PATTERN = /^plans\/[^/]+\/days\/([^/]+)$/;
const SEPARATOR = '─'.repeat(24);

function getText(fields: Fields | undefined, fieldName: string): string {
  const value = fields?.[fieldName];
  return typeof value === 'string' ? value : '';
}

function buildDayPage(dayId: string, day: Fields, fieldsByPath: Map<string, Fields>): JournalPage {
  const getMood = (phase: MoodPhase): MoodValue | null => {
    const rating = fieldsByPath.get(`moodRatings/${getMoodRatingId(dayId, phase)}`);
    return MOOD_VALUES.find((value) => value === rating?.value) ?? null;
  };
  const smallStep = fieldsByPath.get(`smallSteps/${dayId}`);
  return {
    date: getText(day, 'completedAt'),
    title: `Day ${String(day.dayNumber)}: ${getText(day, 'title')}`,
    sections: [
      ['Mood', describeSessionMood({ before: getMood('before'), after: getMood('after') })],
      ['Reflection', getText(day, 'reflection')],
      [smallStep?.done === true ? 'Small step (done)' : 'Small step', getText(smallStep, 'text')],
    ],
  };
}

function buildEntryPage(entry: Fields): JournalPage {
  const exercise = findExercise(getText(entry, 'exerciseId'));
  return {
    date: getText(entry, 'createdAt'),
    title: exercise?.title ?? 'Journal entry',
    sections: [['You wrote', getText(entry, 'text')]],
  };
}

function buildPages(documents: ExportedDocument[]): JournalPage[] {
  const fieldsByPath = new Map(documents.map(({ path, fields }) => [path, fields]));
  return documents.flatMap(({ path, fields }) => {
    if (path.startsWith('journalEntries/')) return buildEntryPage(fields);
    const dayId = DAY_PATH_PATTERN.exec(path)?.[1];
    return dayId && fields.state === 'completed' ? buildDayPage(dayId, fields, fieldsByPath) : [];
  });
}

function formatPage({ date, title, sections }: JournalPage): string {
  // Each line of a section is indented, so the user's text cannot pass for a heading.
  const sectionTexts = sections
    .filter(([, text]) => text !== '')
    .map(([label, text]) => `${label}\n${text.replace(/^(?=.)/gm, '    ')}`);
  const heading = [SEPARATOR, formatDate(new Date(date), 'full'), title].join('\n');
  return [heading, ...sectionTexts].join('\n\n');
}

/** Completed days and journal entries as plain text, the oldest first. */
export function formatJournal(documents: ExportedDocument[]): string {
  const pageTexts = buildPages(documents)
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date))
    .map(formatPage);
  const body = pageTexts.length > 0 ? pageTexts : ['Nothing here yet.'];
  return `${['My Tendril journal', ...body].join('\n\n')}\n`;
}
