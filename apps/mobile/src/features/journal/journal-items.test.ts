import type { Plan, PlanDay } from '@tendril/domain/records';

import { buildJournalEntry } from '../../../../../test/support/build-journal-entry';
import { buildJournalItems, type JournalRecords } from './journal-items';
import { getEntryExcerpt } from './journal-labels';
import { searchJournal } from './search-journal';

const getDate = (dayOfMonth: number) => new Date(2027, 0, dayOfMonth);

function buildPlan(planNumber: number, status: Plan['status']): Plan {
  return {
    id: `plan-${planNumber}`,
    planNumber,
    title: 'Switching off',
    status,
    startedAt: getDate(1),
    completedDayCount: 1,
    nextUnlockAt: null,
    leaseExpiresAt: null,
  };
}

function buildDay(fields: Partial<PlanDay>): PlanDay {
  return {
    id: 'day',
    planId: 'plan-1',
    dayNumber: 1,
    topic: 'Sleep',
    title: 'A softer evening',
    intention: 'rest',
    introduction: '',
    prompts: [],
    exercise: { exerciseId: 'values', type: 'journaling', instructions: '', durationSec: 300 },
    stepSuggestions: [],
    state: 'completed',
    reflection: null,
    unlockedAt: null,
    startedAt: null,
    completedAt: getDate(1),
    ...fields,
  };
}

function buildItems(records: Partial<JournalRecords>) {
  return buildJournalItems({
    plans: [buildPlan(1, 'active')],
    days: [],
    smallSteps: [],
    moodRatings: [],
    entries: [],
    ...records,
  });
}

describe('buildJournalItems', () => {
  it('lists days, entries and the recap of a finished plan, the newest first', () => {
    const items = buildItems({
      plans: [buildPlan(2, 'active'), buildPlan(1, 'finished')],
      days: [
        buildDay({ id: 'old-day', dayNumber: 10, completedAt: getDate(10) }),
        buildDay({ id: 'new-day', planId: 'plan-2', completedAt: getDate(12) }),
      ],
      entries: [buildJournalEntry({ createdAt: getDate(11) })],
    });

    expect(items.map((item) => item.id)).toEqual(['new-day', 'entry', 'plan-1', 'old-day']);
  });

  it('puts a session’s entry on the page of its completed day', () => {
    const entry = buildJournalEntry({ dayId: 'day' });

    const items = buildItems({ days: [buildDay({})], entries: [entry] });

    expect(items).toMatchObject([{ kind: 'day', entries: [entry] }]);
  });

  it('lists a session’s entry alone while its day is unfinished', () => {
    const entry = buildJournalEntry({ dayId: 'day' });

    const items = buildItems({ days: [buildDay({ completedAt: null })], entries: [entry] });

    expect(items).toMatchObject([{ kind: 'entry', entry }]);
  });
});

describe('searchJournal', () => {
  const items = buildItems({
    days: [buildDay({ reflection: 'I can rest first', completedAt: getDate(2) })],
    smallSteps: [
      {
        id: 'day',
        dayId: 'day',
        text: 'Call Mum',
        done: false,
        doneAt: null,
        createdAt: getDate(2),
      },
    ],
    entries: [
      buildJournalEntry({ text: 'I didn’t go to the Café with Zoë (again) 🌧️' }),
      buildJournalEntry({ id: 'exercise', text: 'Gardening', exerciseId: 'values', dayId: 'day' }),
    ],
  });

  it.each([
    ['CAFE', ['entry']],
    ["didn't", ['entry']],
    ['  zoe   café ', ['entry']],
    ['(again', ['entry']],
    ['🌧', ['entry']],
    ['rest first', ['day']],
    ['mum', ['day']],
    ['gardening', ['day']],
    ['cafe mum', []],
    ['.*', []],
    [' ', ['day', 'entry']],
  ])('for "%s" finds %j', (query, expectedIds) => {
    expect(searchJournal(items, query).map((item) => item.id)).toEqual(expectedIds);
  });
});

describe('getEntryExcerpt', () => {
  it('quotes the last answer of a reframe', () => {
    const text = 'What’s the thought that stings?\nI fail\n\nWhat’s a fairer way to say it?\nI try';

    expect(getEntryExcerpt(buildJournalEntry({ text, exerciseId: 'thought-record' }))).toBe(
      'I try',
    );
  });
});
