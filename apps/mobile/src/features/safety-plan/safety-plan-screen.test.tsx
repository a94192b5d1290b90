import {
  MAX_SAFETY_PLAN_ITEM_LENGTH,
  MAX_SAFETY_PLAN_ITEMS,
  type SafetyContact,
  type SafetyNote,
  type SafetyPlanItem,
} from '@tendril/domain/records';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { useDraftStore } from '@/lib/drafts';
import type { QueryStatus } from '@/lib/mirror/mirrored-query';

import { pressButton } from '../../../../../test/support/press-button';
import { deleteSafetyPlanItem, saveSafetyPlanItem, useSafetyPlan } from './safety-plan-data';
import { SafetyPlanScreen } from './safety-plan-screen';

jest.mock('./safety-plan-data', () => ({
  useSafetyPlan: jest.fn(),
  saveSafetyPlanItem: jest.fn(),
  deleteSafetyPlanItem: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(() => Promise.resolve(true)) }));

const createdAt = new Date('2027-01-09T10:00Z');
const NOTE: SafetyNote = { id: 'note', section: 'warningSigns', text: 'I skip meals', createdAt };
const CONTACT: SafetyContact = {
  id: 'contact',
  section: 'contacts',
  name: 'Ana',
  phoneNumber: '+44 (0)20 7946 0000',
  createdAt,
};

const retryQuery = jest.fn();

function mockPlan(data: SafetyPlanItem[], status: QueryStatus) {
  jest.mocked(useSafetyPlan).mockReturnValue({ data, status, isSynced: true, retryQuery });
}

function renderPlan(items: SafetyPlanItem[] = [NOTE, CONTACT], status: QueryStatus = 'ready') {
  mockPlan(items, status);
  render(<SafetyPlanScreen />);
}

function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

beforeEach(() => useDraftStore.setState({}, true));

describe('notes', () => {
  it('adds a note without its extra spaces', async () => {
    renderPlan();
    await pressButton('Add what helps');
    typeText(/next ten minutes/, '  A hot \n shower ');

    await pressButton('Save');

    expect(saveSafetyPlanItem).toHaveBeenCalledWith(
      expect.objectContaining({ section: 'copingStrategies', text: 'A hot shower' }),
    );
  });

  it('edits a note under its id', async () => {
    renderPlan();
    await pressButton('I skip meals, edit');
    typeText(/getting heavy/, 'I skip lunch');

    await pressButton('Save');

    expect(saveSafetyPlanItem).toHaveBeenCalledWith({ ...NOTE, text: 'I skip lunch' });
  });

  it.each([
    ['Yes, remove', [[NOTE.id]]],
    ['Keep it', []],
  ])('after Remove and "%s" deletes %j', async (answer, expectedCalls) => {
    renderPlan();
    await pressButton('I skip meals, edit');
    await pressButton('Remove');

    await pressButton(answer);

    expect(jest.mocked(deleteSafetyPlanItem).mock.calls).toEqual(expectedCalls);
  });

  it('saves the open note after another phone removed it', async () => {
    renderPlan();
    await pressButton('I skip meals, edit');
    typeText(/getting heavy/, 'I skip lunch');
    mockPlan([{ ...NOTE, id: 'other-note', text: 'I go quiet' }], 'ready');
    screen.rerender(<SafetyPlanScreen />);

    await pressButton('Save');

    expect(saveSafetyPlanItem).toHaveBeenCalledWith({ ...NOTE, text: 'I skip lunch' });
  });

  it.each([
    ['a blank', ' ', /Write a few words/],
    ['an oversized', 'a'.repeat(MAX_SAFETY_PLAN_ITEM_LENGTH + 1), /Keep it to 200/],
  ])('refuses %s note', async (_kind, text, expectedError) => {
    renderPlan();
    await pressButton('Add a sign');
    typeText(/getting heavy/, text);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(saveSafetyPlanItem).not.toHaveBeenCalled();
  });

  it('keeps unsaved text when the screen closes', async () => {
    renderPlan();
    await pressButton('Add a sign');
    typeText(/getting heavy/, 'I cancel plans');
    screen.unmount();

    renderPlan();
    await pressButton('Add a sign');

    expect(screen.getByLabelText(/getting heavy/)).toHaveDisplayValue('I cancel plans');
  });

  it('keeps no draft of an edit that was undone', async () => {
    renderPlan();
    await pressButton('I skip meals, edit');

    typeText(/getting heavy/, 'I skip lunch');
    typeText(/getting heavy/, 'I skip meals');

    expect(useDraftStore.getState()).toEqual({});
  });

  it('offers no further note in a full section', () => {
    renderPlan(
      Array.from({ length: MAX_SAFETY_PLAN_ITEMS }, (_, index) => ({
        ...NOTE,
        id: `note-${index}`,
      })),
    );

    expect(screen.queryByRole('button', { name: 'Add a sign' })).toBeNull();
  });
});

describe('contacts', () => {
  it('dials a contact', async () => {
    renderPlan();

    await pressButton('Call Ana');

    expect(openURL).toHaveBeenCalledWith('tel:+442079460000');
  });

  it.each([
    ['pasted from the phone’s contacts', '\u202d+1\u00a0(202) 555\u20110143\u202c'],
    ['in Arabic-Indic digits', '+١ (٢٠٢) ٥٥٥-٠١٤٣'],
    ['in Persian digits', '+۱ (۲۰۲) ۵۵۵-۰۱۴۳'],
    ['in Devanagari digits', '+१ (२०२) ५५५-०१४३'],
  ])('accepts a number %s', async (_kind, phoneNumber) => {
    renderPlan([]);
    await pressButton('Add someone to call');
    typeText('Name', 'Ben');
    typeText('Phone number', phoneNumber);

    await pressButton('Save');

    expect(saveSafetyPlanItem).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Ben', phoneNumber: '+1 (202) 555-0143' }),
    );
  });

  it.each([
    ['', /Add their number/],
    ['ask mum', /doesn’t look like/],
    ['12', /doesn’t look like/],
    ['1'.repeat(31), /doesn’t look like/],
  ])('refuses the number %j', async (phoneNumber, expectedError) => {
    renderPlan();
    await pressButton('Edit Ana');
    typeText('Phone number', phoneNumber);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(saveSafetyPlanItem).not.toHaveBeenCalled();
  });
});

describe('before the plan is read', () => {
  it.each(['loading', 'offline', 'error'] as const)(
    'does not present it as empty: %s',
    (status) => {
      renderPlan([], status);

      expect(screen.queryByRole('button', { name: /^Add / })).toBeNull();
    },
  );

  it('offers Retry after an error', async () => {
    renderPlan([], 'error');

    await pressButton('Retry');

    expect(retryQuery).toHaveBeenCalled();
  });
});
