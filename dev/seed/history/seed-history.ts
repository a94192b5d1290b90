import { min } from 'date-fns/min';
import { sub } from 'date-fns/sub';

import { getDayTemplate } from '../../functions/scripted-ai/day-catalog';
import { seedIntro, seedMemories, seedMessages } from '../seed-conversation';
import { seedPlan, type DayOptions } from '../seed-plan';
import { seedRecords } from '../seed-records';
import type { SeedScope } from '../seed-scope';
import type { SeededUser } from '../seed-user';
import {
  buildSampleSafetyPlan,
  SAMPLE_CHATS,
  SAMPLE_JOURNAL_NOTES,
  SAMPLE_MEMORIES,
} from './sample-notes';
import { SAMPLE_SESSIONS, type SampleSession } from './sample-sessions';
import { seedSession } from './seed-session';

function buildDayOptions({ title, reflection }: SampleSession, isCompleted: boolean): DayOptions {
  const { exercise: exerciseId, ...content } = getDayTemplate(title);
  return { ...content, exerciseId, reflection: isCompleted ? reflection : null };
}

async function seedSessions(
  user: SeedScope & SeededUser,
  completedDayCount: number,
): Promise<void> {
  const dayOptions = SAMPLE_SESSIONS.map(
    (session, index) => [index + 1, buildDayOptions(session, index < completedDayCount)] as const,
  );
  const { days } = await seedPlan(user, {
    completedDayCount,
    isNextDayLocked: true,
    days: Object.fromEntries(dayOptions),
  });
  for (const day of days.slice(0, completedDayCount)) {
    const session = SAMPLE_SESSIONS[day.dayNumber - 1];
    if (!session) throw new RangeError(`No sample session for day ${day.dayNumber}`);
    // The latest step stays open, so that Home has one to tick.
    const isStepDone = session.isStepDone && day.dayNumber < completedDayCount;
    await seedSession(user, day, { ...session, isStepDone });
  }
}

async function seedNotes(scope: SeedScope, completedDayCount: number): Promise<void> {
  // New messages get Firestore's time, and must sort last also when the dev clock is ahead.
  const endDate = min([scope.clock.getNow(), new Date()]);
  const getDate = (dayNumber: number, minutesEarlier: number): Date =>
    sub(endDate, { days: completedDayCount - dayNumber, minutes: minutesEarlier });
  const isReached = ({ dayNumber }: { dayNumber: number }): boolean =>
    dayNumber <= completedDayCount;

  const messages = SAMPLE_CHATS.filter(isReached).flatMap(({ dayNumber, exchanges }) =>
    exchanges.flat().map((text, index) => ({ text, createdAt: getDate(dayNumber, 60 - index) })),
  );
  const memories = SAMPLE_MEMORIES.filter(isReached).map(({ dayNumber, ...memory }) => ({
    ...memory,
    sourceDayNumber: memory.source === 'session' ? dayNumber : null,
    createdAt: getDate(dayNumber, 0),
  }));
  const entries = SAMPLE_JOURNAL_NOTES.filter(isReached).map(({ dayNumber, text }) => {
    const createdAt = getDate(dayNumber, 120);
    return {
      id: `note-${dayNumber}`,
      text,
      exerciseId: null,
      dayId: null,
      createdAt,
      updatedAt: createdAt,
    };
  });
  await Promise.all([
    seedMessages(scope, messages),
    seedMemories(scope, memories),
    seedRecords(scope, 'journalEntries', entries),
    seedRecords(scope, 'safetyPlanItems', buildSampleSafetyPlan(endDate)),
  ]);
}

/** Writes `completedDayCount` days of use, the last of which ends at the time of the user's clock. */
export async function seedHistory(
  user: SeedScope & SeededUser,
  completedDayCount: number,
): Promise<void> {
  await Promise.all([
    seedIntro(user),
    seedSessions(user, completedDayCount),
    seedNotes(user, completedDayCount),
  ]);
}
