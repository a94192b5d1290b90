import type { JournalEntry, MoodRating, Plan, PlanDay, SmallStep } from '@tendril/domain/records';

import { getSessionMood, type SessionMood } from '@/features/mood/session-mood';

export interface JournalRecords {
  /** The newest first. */
  plans: Plan[];
  days: PlanDay[];
  smallSteps: SmallStep[];
  moodRatings: MoodRating[];
  entries: JournalEntry[];
}

interface DatedItem {
  id: string;
  date: Date;
}

export interface DayItem extends DatedItem {
  kind: 'day';
  day: PlanDay;
  planNumber: number;
  mood: SessionMood;
  smallStep: SmallStep | null;
  /** The exercises written during the session. */
  entries: JournalEntry[];
}

interface EntryItem extends DatedItem {
  kind: 'entry';
  entry: JournalEntry;
}

interface RecapItem extends DatedItem {
  kind: 'recap';
  plan: Plan;
}

export type JournalItem = DayItem | EntryItem | RecapItem;

/** The completed days of all plans, in the order in which they were completed. */
export function buildDayItems({
  plans,
  days,
  smallSteps,
  moodRatings,
  entries,
}: JournalRecords): DayItem[] {
  const sessionEntries = entries.filter((entry) => entry.dayId !== null);
  return days
    .flatMap((day): DayItem | [] =>
      day.completedAt === null
        ? []
        : {
            kind: 'day',
            id: day.id,
            date: day.completedAt,
            day,
            planNumber: plans.find((plan) => plan.id === day.planId)?.planNumber ?? 1,
            mood: getSessionMood(moodRatings, day.id),
            smallStep: smallSteps.find((step) => step.dayId === day.id) ?? null,
            entries: sessionEntries.filter((entry) => entry.dayId === day.id),
          },
    )
    .sort(
      (first, second) =>
        first.planNumber - second.planNumber || first.day.dayNumber - second.day.dayNumber,
    );
}

/** The newest first. An exercise of an unfinished day is listed alone until the day has a page. */
export function buildJournalItems(records: JournalRecords): JournalItem[] {
  const dayItems = buildDayItems(records).reverse();
  const completedDayIds = new Set<string | null>(dayItems.map((item) => item.id));
  const recapItems = records.plans.flatMap((plan): RecapItem | [] => {
    const lastDay = dayItems.find((item) => item.day.planId === plan.id);
    return plan.status === 'finished' && lastDay
      ? { kind: 'recap', id: plan.id, date: lastDay.date, plan }
      : [];
  });
  const entryItems = records.entries
    .filter((entry) => !completedDayIds.has(entry.dayId))
    .map((entry): EntryItem => ({ kind: 'entry', id: entry.id, date: entry.createdAt, entry }));
  return [...recapItems, ...dayItems, ...entryItems].sort(
    (first, second) => second.date.getTime() - first.date.getTime(),
  );
}

export function listDoneSteps(dayItems: DayItem[]): SmallStep[] {
  return dayItems.flatMap(({ smallStep }) => (smallStep?.done ? smallStep : []));
}
