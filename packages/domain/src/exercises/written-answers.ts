import type { JournalEntry } from '../records';
import { EXERCISES } from './catalog';
import { isWrittenExercise, type WrittenExercise } from './exercise';

/** Keeps the longest exercise, with its questions, within `MAX_JOURNAL_ENTRY_LENGTH`. */
export const MAX_ANSWER_LENGTH = 2000;

interface EntrySection {
  /** Null for text that follows no question. */
  question: string | null;
  answer: string;
}

/** Builds a journal entry's text. `answers` is indexed by step; blank answers are left out. */
export function formatAnswers(exercise: WrittenExercise, answers: string[]): string {
  return exercise.steps
    .flatMap(({ question }, index) => {
      const answer = answers[index]?.trim();
      return answer ? `${question}\n${answer}` : [];
    })
    .join('\n\n');
}

function listQuestions({ exerciseId }: Pick<JournalEntry, 'exerciseId'>): string[] {
  const exercise = exerciseId && EXERCISES[exerciseId];
  return exercise && isWrittenExercise(exercise) ? exercise.steps.map((step) => step.question) : [];
}

/** The inverse of `formatAnswers`. A question that was edited stays in the text as an answer. */
export function parseEntrySections(
  entry: Pick<JournalEntry, 'text' | 'exerciseId'>,
): EntrySection[] {
  const questions = listQuestions(entry);
  let currentSection: EntrySection = { question: null, answer: '' };
  const sections = [currentSection];
  for (const line of entry.text.split('\n')) {
    if (questions.includes(line)) {
      currentSection = { question: line, answer: '' };
      sections.push(currentSection);
    } else {
      currentSection.answer += `${line}\n`;
    }
  }
  return sections
    .map(({ question, answer }) => ({ question, answer: answer.trim() }))
    .filter(({ question, answer }) => question !== null || answer !== '');
}
