import { AI_CONSENT_VERSION, MAX_NAME_LENGTH } from '@tendril/domain/limits';
import { REPLY_LENGTHS, TONES } from '@tendril/domain/records';
import { deleteField, serverTimestamp, updateDoc, type DocumentData } from 'firebase/firestore';

import {
  getRef,
  PERMISSION_DENIED,
  seedDocuments,
  setUpRulesEnvironment,
} from './rules-environment';
import type { DocumentName } from './stored-documents';

const FUTURE = new Date('2100');

async function updateAsOwner(name: DocumentName, changes: DocumentData) {
  await seedDocuments('profile', name);
  await updateDoc(getRef(name), changes);
}

setUpRulesEnvironment();

describe('the profile', () => {
  it.each<DocumentData>([
    { displayName: 'a'.repeat(MAX_NAME_LENGTH) },
    ...TONES.map((tone) => ({ tone })),
    ...REPLY_LENGTHS.map((replyLength) => ({ replyLength })),
    { voiceEnabled: false },
    { reminderTime: '23:59' },
    { reminderTime: null },
    { country: 'DE' },
    { country: null },
    { aiConsentVersion: AI_CONSENT_VERSION, aiConsentAt: serverTimestamp() },
    { aiConsentVersion: null, aiConsentAt: null },
  ])('accepts the preference %j', async (changes) => {
    await expect(updateAsOwner('profile', changes)).resolves.toBeUndefined();
  });

  it.each<DocumentData>([
    { isSubscriber: true },
    { subscriptionPlanId: 'monthly' },
    { subscriptionExpiresAt: FUTURE },
    { timezone: 'Pacific/Kiritimati' },
    { currentPlanId: 'plan' },
    { contextStartAt: FUTURE },
    { lastCrisisAt: FUTURE },
    { disclaimerAcceptedAt: FUTURE },
    { createdAt: FUTURE },
    { formatVersion: 2 },
    { subscriptionExpiresAt: deleteField() },
  ])('denies the server-only field %j', async (changes) => {
    await expect(updateAsOwner('profile', changes)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each<DocumentData>([
    { role: 'admin' },
    { displayName: 'a'.repeat(MAX_NAME_LENGTH + 1) },
    { displayName: ['Sam'] },
    { tone: 'harsh' },
    { tone: deleteField() },
    { replyLength: 'long' },
    { voiceEnabled: 'yes' },
    { reminderTime: '24:00' },
    { reminderTime: 2000 },
    { country: 'USA' },
    { aiConsentAt: FUTURE },
    { aiConsentVersion: null },
    { aiConsentVersion: AI_CONSENT_VERSION + 1, aiConsentAt: serverTimestamp() },
  ])('denies the unknown or invalid field %j', async (changes) => {
    await expect(updateAsOwner('profile', changes)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('a small step', () => {
  it.each<DocumentData>([
    { done: true, doneAt: serverTimestamp() },
    { done: false, doneAt: null },
  ])('accepts %j', async (changes) => {
    await expect(updateAsOwner('smallStep', changes)).resolves.toBeUndefined();
  });

  it.each<DocumentData>([
    { done: true },
    { done: false, doneAt: FUTURE },
    { done: 'yes', doneAt: FUTURE },
    { text: 'An unscreened step' },
    { dayId: 'plan-day-2' },
    { createdAt: FUTURE },
    { unknownField: true },
  ])('denies %j', async (changes) => {
    await expect(updateAsOwner('smallStep', changes)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('a memory', () => {
  it('accepts a pin', async () => {
    await expect(updateAsOwner('memory', { isPinned: true })).resolves.toBeUndefined();
  });

  it.each<DocumentData>([
    { isPinned: 'yes' },
    { fact: 'An unscreened fact' },
    { sourceMessageId: 'other' },
    { source: 'intro' },
    { sourceDayNumber: 2 },
    { createdAt: FUTURE },
    { unknownField: true },
  ])('denies %j', async (changes) => {
    await expect(updateAsOwner('memory', changes)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('a message', () => {
  it.each(['sending', 'failed'])('accepts the status %s', async (status) => {
    await expect(updateAsOwner('message', { status })).resolves.toBeUndefined();
  });

  it.each(['sentMessage', 'reply'] as const)('denies a change of status on a %s', async (name) => {
    await expect(updateAsOwner(name, { status: 'failed' })).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  it.each<DocumentData>([
    { status: 'sent' },
    { text: 'Text that was not screened' },
    { role: 'system' },
    { createdAt: FUTURE },
    { crisisFlag: false },
    { crisisCategory: 'abuse' },
    { suggestions: { followUps: [], exerciseId: null } },
    { attemptId: 'attempt' },
    { leaseExpiresAt: FUTURE },
    { usageCounterId: '2027-01-09' },
    { unknownField: true },
  ])('denies %j', async (changes) => {
    await expect(updateAsOwner('message', changes)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
