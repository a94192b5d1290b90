import { getDayId } from '@tendril/domain/ids';
import { MAX_JOURNAL_ENTRY_LENGTH } from '@tendril/domain/limits';
import type { JournalEntry } from '@tendril/domain/records';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createTestMember,
  killApp,
  pressButton,
  pressControl,
  readRecords,
  readStoredText,
  renderApp,
  seedPlan,
  seedRecords,
  setDeviceState,
  typeText,
  waitForStoredText,
} from '../support/acceptance';
import { buildJournalEntry } from '../support/build-journal-entry';

const NOTE = 'I didn’t rush at the Café';
const REFLECTION = 'Rest is not a reward';

async function typeNote(text: string) {
  await typeText('Your note', text);
}

function buildNote(text: string, index = 0): JournalEntry {
  const createdAt = new Date(2026, 0, 1, 0, index);
  return buildJournalEntry({ id: `entry-${index}`, text, createdAt });
}

async function openJournal(notes: string[] = []) {
  const user = await createTestMember();
  await seedRecords(user, 'journalEntries', notes.map(buildNote));
  await renderApp({ user, initialUrl: '/journal' });
  return user;
}

describe('notes', () => {
  it('invites a first note when the journal is empty', async () => {
    await openJournal();

    expect(await screen.findByText('Your journal starts here')).toBeOnTheScreen();
  });

  it('stores a new note', async () => {
    const user = await openJournal();
    await pressButton('Write a note');
    await typeNote(` ${NOTE}\n`);

    await pressButton('Save');

    await waitFor(async () =>
      expect(await readRecords(user, 'journalEntries')).toMatchObject([{ text: NOTE }]),
    );
  });

  it('replaces the text of an edited note', async () => {
    const user = await openJournal(['A first try']);
    await pressButton(/A first try/);
    await pressButton('Edit');
    await typeNote(NOTE);

    await pressButton('Save');

    await waitFor(async () =>
      expect(await readRecords(user, 'journalEntries')).toMatchObject([{ text: NOTE }]),
    );
  });

  it('deletes a note after a confirmation', async () => {
    const user = await openJournal([NOTE]);
    await pressButton(new RegExp(NOTE));

    await pressButton('Delete');
    await pressButton('Delete page');

    await waitFor(async () => expect(await readRecords(user, 'journalEntries')).toEqual([]));
  });

  it('keeps an unsaved note when the app is killed', async () => {
    await openJournal();
    await pressButton('Write a note');
    await typeNote(NOTE);

    await renderApp({ initialUrl: '/journal' });
    await pressButton('Finish your note');

    expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  it('explains why an oversized note cannot be saved', async () => {
    await openJournal();
    await pressButton('Write a note');

    await typeNote('a'.repeat(MAX_JOURNAL_ENTRY_LENGTH + 1));

    expect(screen.getByRole('alert')).toHaveTextContent(/10,001 of 10,000 characters/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('opens the Crisis sheet for a note without sending it to the model', async () => {
    const user = await openJournal();
    await pressButton('Write a note');
    await typeNote('I want to kill myself');

    await pressButton('Save');

    expect(await screen.findByText('You don’t have to face this alone.')).toBeOnTheScreen();
    await waitFor(async () => expect(await readRecords(user, 'journalEntries')).toHaveLength(1));
    expect(user.aiClient.requests).toEqual([]);
  });
});

describe('with 500 entries', () => {
  const notes = [NOTE, ...Array.from({ length: 499 }, (_, index) => `Walk number ${index}`)];

  it('mounts only the rows near the viewport', async () => {
    await openJournal(notes);

    expect((await screen.findAllByText(/^Walk number/)).length).toBeLessThan(50);
  });

  it('finds the oldest entry whatever its case, accents and quotes', async () => {
    await openJournal(notes);
    await pressButton('Search');

    await typeText('Search your journal', "cafe DIDN'T");

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
    expect(screen.getByText('1 page')).toBeOnTheScreen();
  });
});

describe('with more entries than a launch reads', () => {
  const notes = [NOTE, ...Array.from({ length: 20 }, (_, index) => `Walk number ${index}`)];

  it('does not read the oldest entry at launch', async () => {
    const user = await createTestMember();
    await seedRecords(user, 'journalEntries', notes.map(buildNote));

    await renderApp({ user });

    await waitForStoredText('Walk number 19');
    expect(await readStoredText()).not.toContain(NOTE);
  });

  it('finds the oldest and a later entry offline once the journal has been opened', async () => {
    const user = await openJournal(notes);
    await waitForStoredText(NOTE);
    await killApp();
    await seedRecords(user, 'journalEntries', [buildNote('Back at the café', notes.length)]);
    await renderApp();
    await waitForStoredText('Back at the café');
    await killApp();
    setDeviceState({ isConnected: false });
    await renderApp({ initialUrl: '/journal/search' });

    await typeText('Search your journal', 'cafe');

    expect(await screen.findByText('2 pages')).toBeOnTheScreen();
  });
});

describe('days', () => {
  it('stores the last mood that was pressed before a session', async () => {
    const user = await createTestMember();
    await renderApp({ user });
    await pressButton('Start Day 1');

    await pressControl('radio', 'Rough');
    fireEvent.press(screen.getByRole('radio', { name: 'Low' }));

    await waitFor(async () =>
      expect(await readRecords(user, 'moodRatings')).toMatchObject([{ phase: 'before', value: 2 }]),
    );
  });

  it('shows the reflection, mood, written exercise and small step on a day’s page', async () => {
    const user = await createTestMember(
      {},
      { completedDayCount: 1, days: { 1: { reflection: REFLECTION } } },
    );
    const dayId = getDayId(user.plan.id, 1);
    const createdAt = new Date();
    await seedRecords(user, 'journalEntries', [
      { ...buildNote('Gardening'), exerciseId: 'values', dayId },
    ]);
    await seedRecords(user, 'moodRatings', [
      { id: `${dayId}-after`, dayId, phase: 'after', value: 4, createdAt },
    ]);
    await seedRecords(user, 'smallSteps', [
      { id: dayId, dayId, text: 'Call my sister', done: true, doneAt: createdAt, createdAt },
    ]);
    await renderApp({ user, initialUrl: '/journal' });

    await pressButton(/Session title 1/);

    expect(await screen.findByText('Gardening')).toBeOnTheScreen();
    expect(screen.getByText(`“${REFLECTION}”`)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'You felt good after' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Call my sister/ })).toBeChecked();
  });

  it('shows an earlier plan and a note offline although the journal was never opened', async () => {
    const user = await createTestMember(
      {},
      { completedDayCount: 10, days: { 10: { reflection: REFLECTION } } },
    );
    await seedPlan(user, { planNumber: 2 });
    await seedRecords(user, 'journalEntries', [buildNote(NOTE)]);
    await renderApp({ user });
    await waitForStoredText(REFLECTION);
    await waitForStoredText(NOTE);
    await killApp();
    setDeviceState({ isConnected: false });

    await renderApp({ initialUrl: '/journal' });

    expect(await screen.findByText(`“${REFLECTION}”`)).toBeOnTheScreen();
    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });
});

describe('the recap', () => {
  const finishedPlan = { completedDayCount: 10, days: { 10: { reflection: REFLECTION } } };

  it('shows ten stamps and the user’s own words', async () => {
    await renderApp({ user: await createTestMember({}, finishedPlan) });
    await pressButton('See your recap');

    expect(await screen.findByText(`“${REFLECTION}”`)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Day \d+: / })).toHaveLength(10);
  });

  it.each([
    [true, 'Checking in'],
    [false, 'Keep growing'],
  ])('with isSubscriber %s, continues to "%s"', async (isSubscriber, expectedHeading) => {
    await renderApp({ user: await createTestMember({ isSubscriber }, finishedPlan) });
    await pressButton('See your recap');

    await pressButton('Plan my next ten days');

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('waits for Day 10', async () => {
    await renderApp({
      user: await createTestMember({}, { completedDayCount: 9 }),
      initialUrl: '/recap',
    });

    expect(await screen.findByText('Still growing')).toBeOnTheScreen();
  });
});
