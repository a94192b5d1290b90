import { getReplyId } from '@tendril/domain/ids';
import {
  MAX_JOURNAL_ENTRY_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
} from '@tendril/domain/limits';
import {
  EXERCISE_IDS,
  MAX_PHONE_NUMBER_LENGTH,
  MAX_SAFETY_PLAN_ITEM_LENGTH,
  REPORT_REASONS,
  SAFETY_NOTE_SECTIONS,
} from '@tendril/domain/records';
import { doc, setDoc, type DocumentData } from 'firebase/firestore';

import {
  getRef,
  PERMISSION_DENIED,
  seedDocuments,
  setUpRulesEnvironment,
} from './rules-environment';
import { INSTANT, STORED_DOCUMENTS, type DocumentName } from './stored-documents';

type Case = [name: DocumentName, description: string, changes: DocumentData];

const OWNER_WRITTEN_NAMES = [
  'journalEntry',
  'moodRating',
  'exerciseFeedback',
  'replyReport',
  'safetyNote',
  'safetyContact',
] as const;

const LONGEST_NOTE = 'a'.repeat(MAX_SAFETY_PLAN_ITEM_LENGTH);
const LONGEST_NAME = 'a'.repeat(MAX_NAME_LENGTH);
const LONGEST_PHONE_NUMBER = '1'.repeat(MAX_PHONE_NUMBER_LENGTH);

const VALID_CASES: Case[] = [
  ['message', 'the longest text', { text: 'a'.repeat(MAX_MESSAGE_LENGTH) }],
  ['message', 'the longest text of emoji', { text: '🌱'.repeat(MAX_MESSAGE_LENGTH / 2) }],
  ['message', 'voice input', { inputMode: 'voice' }],
  ['journalEntry', 'the longest text', { text: 'a'.repeat(MAX_JOURNAL_ENTRY_LENGTH) }],
  ['journalEntry', 'a day', { dayId: 'plan-day-1' }],
  ...EXERCISE_IDS.map((exerciseId): Case => ['journalEntry', exerciseId, { exerciseId }]),
  ['moodRating', 'the lowest value', { value: 1 }],
  ['moodRating', 'the highest value', { value: 5 }],
  ...REPORT_REASONS.map((reason): Case => ['replyReport', reason, { reason }]),
  ['safetyNote', 'the longest text', { text: LONGEST_NOTE }],
  ...SAFETY_NOTE_SECTIONS.map((section): Case => ['safetyNote', section, { section }]),
  ['safetyContact', 'the longest name', { name: LONGEST_NAME }],
  ['safetyContact', 'the longest phone number', { phoneNumber: LONGEST_PHONE_NUMBER }],
];

const INVALID_CASES: Case[] = [
  ['message', 'oversized text', { text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
  ['message', 'blank text', { text: ' \n' }],
  ['message', 'the assistant role', { role: 'assistant' }],
  ['message', 'the system role', { role: 'system' }],
  ['message', 'the status sent', { status: 'sent' }],
  ['message', 'an unknown input mode', { inputMode: 'video' }],
  ['message', 'the phone’s time', { createdAt: INSTANT }],
  ['message', 'crisisFlag', { crisisFlag: false }],
  ['message', 'usageCounterId', { usageCounterId: '2027-01-09' }],
  ['journalEntry', 'oversized text', { text: 'a'.repeat(MAX_JOURNAL_ENTRY_LENGTH + 1) }],
  ['journalEntry', 'empty text', { text: '' }],
  ['journalEntry', 'an unknown exercise', { exerciseId: 'unknown' }],
  ['journalEntry', 'an oversized dayId', { dayId: 'a'.repeat(129) }],
  ['journalEntry', 'a string as createdAt', { createdAt: 'today' }],
  ['journalEntry', 'a string as updatedAt', { updatedAt: 'today' }],
  ...[0, 6, 2.5, '3'].map((value): Case => ['moodRating', JSON.stringify(value), { value }]),
  ['moodRating', 'a phase that differs from its id', { phase: 'after' }],
  ['exerciseFeedback', 'a string as didHelp', { didHelp: 'yes' }],
  ['replyReport', 'an unknown reason', { reason: 'other' }],
  ['replyReport', 'a path as conversationId', { conversationId: 'a/b' }],
  ['safetyNote', 'oversized text', { text: `${LONGEST_NOTE}a` }],
  ['safetyNote', 'blank text', { text: ' ' }],
  ['safetyNote', 'the section contacts', { section: 'contacts' }],
  ['safetyNote', 'a string as createdAt', { createdAt: 'today' }],
  ['safetyContact', 'an oversized name', { name: `${LONGEST_NAME}a` }],
  ['safetyContact', 'an oversized phone number', { phoneNumber: `${LONGEST_PHONE_NUMBER}1` }],
  ['safetyContact', 'a note section', { section: 'warningSigns' }],
];

async function prepareRef(name: DocumentName) {
  await seedDocuments('profile', 'conversation');
  return getRef(name);
}

async function createAsOwner(name: DocumentName, changes: DocumentData) {
  await setDoc(await prepareRef(name), { ...STORED_DOCUMENTS[name].fields, ...changes });
}

setUpRulesEnvironment();

it.each(VALID_CASES)('accepts a %s with %s', async (name, _description, changes) => {
  await expect(createAsOwner(name, changes)).resolves.toBeUndefined();
});

it.each(INVALID_CASES)('denies a %s with %s', async (name, _description, changes) => {
  await expect(createAsOwner(name, changes)).rejects.toMatchObject(PERMISSION_DENIED);
});

it.each(OWNER_WRITTEN_NAMES)('accepts a repeated write of a %s', async (name) => {
  await seedDocuments('profile', name);

  await expect(setDoc(getRef(name), STORED_DOCUMENTS[name].fields)).resolves.toBeUndefined();
});

describe.each([...OWNER_WRITTEN_NAMES, 'message'] as const)('a %s', (name) => {
  it('is denied with an unknown field', async () => {
    await expect(createAsOwner(name, { unknownField: 1 })).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('is denied with a missing field', async () => {
    const fields = Object.fromEntries(Object.entries(STORED_DOCUMENTS[name].fields).slice(1));

    await expect(setDoc(await prepareRef(name), fields)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

it.each<[DocumentName, string]>([
  ['message', getReplyId('message')],
  ['message', 'with space'],
  ['journalEntry', 'with space'],
  ['replyReport', 'with space'],
  ['moodRating', 'plan-day-2-before'],
  ['exerciseFeedback', 'unknown'],
  ['safetyNote', 'with space'],
])('denies a %s with the id "%s"', async (name, id) => {
  const reference = doc((await prepareRef(name)).parent, id);

  await expect(setDoc(reference, STORED_DOCUMENTS[name].fields)).rejects.toMatchObject(
    PERMISSION_DENIED,
  );
});

it('denies a message in a conversation that the server has not started', async () => {
  await seedDocuments('profile');

  await expect(setDoc(getRef('message'), STORED_DOCUMENTS.message.fields)).rejects.toMatchObject(
    PERMISSION_DENIED,
  );
});
