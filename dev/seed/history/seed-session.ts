import { buildSessionScript } from '@tendril/domain/conversation/session-script';
import { EXERCISES } from '@tendril/domain/exercises/catalog';
import { isWrittenExercise } from '@tendril/domain/exercises/exercise';
import { formatAnswers } from '@tendril/domain/exercises/written-answers';
import { getMoodRatingId, getSessionConversationId } from '@tendril/domain/ids';
import type { JournalEntry, Message, PlanDay } from '@tendril/domain/records';
import { subMinutes } from 'date-fns/subMinutes';

import { seedConversation, seedMessages } from '../seed-conversation';
import { seedRecords } from '../seed-records';
import type { SeedScope } from '../seed-scope';
import type { SampleSession } from './sample-sessions';

type TranscriptLine = Pick<Message, 'role' | 'text'>;

const createAssistantLine = (text: string): TranscriptLine => ({ role: 'assistant', text });
const createUserLine = (text: string): TranscriptLine => ({ role: 'user', text });

function buildTranscript(day: PlanDay, session: SampleSession): TranscriptLine[] {
  const { opening, steps } = buildSessionScript(day);
  const stepLines = steps.flatMap(({ stage, promptIndex, text }) => {
    const question = createAssistantLine(text);
    if (stage === 'reflection') return [question, createUserLine(session.reflection)];
    const exchange = stage === 'prompt' && session.exchanges[promptIndex];
    if (!exchange) return [question];
    const [userText, replyText] = exchange;
    return [question, createUserLine(userText), createAssistantLine(replyText)];
  });
  return [createAssistantLine(opening), ...stepLines];
}

function buildExerciseEntries(day: PlanDay, answers: string[], createdAt: Date): JournalEntry[] {
  const exercise = EXERCISES[day.exercise.exerciseId];
  if (!isWrittenExercise(exercise)) return [];
  const text = formatAnswers(exercise, answers);
  return [
    { id: day.id, dayId: day.id, exerciseId: exercise.id, text, createdAt, updatedAt: createdAt },
  ];
}

/** Writes what a completed day leaves behind: transcript, step, moods, entry and feedback. */
export async function seedSession(
  scope: SeedScope,
  day: PlanDay,
  session: SampleSession,
): Promise<void> {
  const { id: dayId, planId, completedAt: createdAt } = day;
  if (!createdAt) throw new Error(`Day ${day.dayNumber} is not completed`);
  const conversationId = getSessionConversationId(dayId);
  const messages = buildTranscript(day, session).map((line, index, lines) => ({
    ...line,
    createdAt: subMinutes(createdAt, lines.length - index),
  }));
  const moodRatings = (['before', 'after'] as const).map((phase) => ({
    id: getMoodRatingId(dayId, phase),
    dayId,
    phase,
    value: session.mood[phase],
    createdAt,
  }));
  const { smallStep: text, isStepDone: done, didExerciseHelp: didHelp } = session;

  await Promise.all([
    seedConversation(scope, {
      id: conversationId,
      kind: 'session',
      planId,
      dayId,
      stage: 'done',
      userMessageCount: messages.filter(({ role }) => role === 'user').length,
      createdAt,
    }),
    seedMessages(scope, messages, conversationId),
    seedRecords(scope, 'moodRatings', moodRatings),
    seedRecords(scope, 'smallSteps', [
      { id: dayId, dayId, text, done, doneAt: done ? createdAt : null, createdAt },
    ]),
    seedRecords(
      scope,
      'journalEntries',
      buildExerciseEntries(day, session.exerciseAnswers ?? [], createdAt),
    ),
    seedRecords(scope, 'exerciseFeedback', [
      { id: day.exercise.exerciseId, didHelp, updatedAt: createdAt },
    ]),
  ]);
}
