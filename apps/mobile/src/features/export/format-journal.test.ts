import { formatJournal } from './format-journal';

function getInstant(dayOfMonth: number) {
  return new Date(2027, 0, dayOfMonth, 12).toISOString();
}

function createDay(dayNumber: number, fields: object) {
  return {
    path: `plans/plan-1/days/plan-1-day-${dayNumber}`,
    fields: { dayNumber, title: 'A slower evening', reflection: null, ...fields },
  };
}

function createEntry(text: string, dayOfMonth = 5, exerciseId: string | null = null) {
  const fields = { text, exerciseId, createdAt: getInstant(dayOfMonth) };
  return { path: `journalEntries/entry-${dayOfMonth}`, fields };
}

it('writes a completed day with its mood, reflection and small step', () => {
  const journal = formatJournal([
    createDay(1, { state: 'completed', completedAt: getInstant(4), reflection: 'I can stop.' }),
    { path: 'moodRatings/plan-1-day-1-before', fields: { value: 2 } },
    { path: 'moodRatings/plan-1-day-1-after', fields: { value: 4 } },
    { path: 'smallSteps/plan-1-day-1', fields: { text: 'Take a walk', done: true } },
  ]);

  expect(journal).toContain(
    [
      'Monday, January 4, 2027\nDay 1: A slower evening',
      'Mood\n    low before, good after',
      'Reflection\n    I can stop.',
      'Small step (done)\n    Take a walk',
    ].join('\n\n'),
  );
});

it('omits days that are not completed', () => {
  const journal = formatJournal([createDay(2, { state: 'available', completedAt: null })]);

  expect(journal).toBe('My Tendril journal\n\nNothing here yet.\n');
});

it('orders days and entries from the oldest', () => {
  const day = createDay(1, { state: 'completed', completedAt: getInstant(6) });

  const journal = formatJournal([createEntry('Later', 7), createEntry('Earlier', 5), day]);

  expect(journal).toMatch(/Earlier[^]*Day 1[^]*Later/);
});

it('titles a written exercise by its name', () => {
  expect(formatJournal([createEntry('Tea', 5, 'three-good-things')])).toContain(
    'Three good things',
  );
});

it('indents each line of an entry and changes nothing else in it', () => {
  const journal = formatJournal([createEntry('<b>$& 🌱</b>\n\nDay 9: שלום')]);

  expect(journal).toContain('    <b>$& 🌱</b>\n\n    Day 9: שלום');
});
