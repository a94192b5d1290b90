import type {
  ExerciseFeedback,
  JournalEntry,
  Memory,
  MoodRating,
  Profile,
  ReplyReport,
  SafetyContact,
  SafetyNote,
  SmallStep,
} from '@tendril/domain/records';
import { serverTimestamp } from 'firebase/firestore';

/** The id is the document's name, not a field. */
type RecordFields<T> = Omit<T, 'id'>;

export const INSTANT = new Date('2027-01-09T10:00Z');

const profile: RecordFields<Profile> = {
  formatVersion: 1,
  displayName: 'Sam',
  tone: 'gentle',
  replyLength: 'short',
  voiceEnabled: true,
  reminderTime: '20:00',
  country: 'US',
  aiConsentVersion: 1,
  aiConsentAt: INSTANT,
  timezone: 'UTC',
  disclaimerAcceptedAt: INSTANT,
  isSubscriber: false,
  subscriptionPlanId: null,
  subscriptionExpiresAt: null,
  currentPlanId: null,
  contextStartAt: null,
  lastCrisisAt: null,
  createdAt: INSTANT,
};

const smallStep: RecordFields<SmallStep> = {
  dayId: 'plan-day-1',
  text: 'Take a short walk',
  done: false,
  doneAt: null,
  createdAt: INSTANT,
};

const memory: RecordFields<Memory> = {
  fact: 'Works night shifts',
  sourceMessageId: 'message',
  source: 'free',
  sourceDayNumber: null,
  isPinned: false,
  createdAt: INSTANT,
};

const message = {
  role: 'user',
  text: 'I had a long day',
  inputMode: 'text',
  status: 'sending',
  createdAt: serverTimestamp(),
};

const journalEntry: RecordFields<JournalEntry> = {
  text: 'A quiet evening',
  exerciseId: null,
  dayId: null,
  createdAt: INSTANT,
  updatedAt: INSTANT,
};

const moodRating: RecordFields<MoodRating> = {
  dayId: 'plan-day-1',
  phase: 'before',
  value: 3,
  createdAt: INSTANT,
};

const exerciseFeedback: RecordFields<ExerciseFeedback> = { didHelp: true, updatedAt: INSTANT };

const replyReport: RecordFields<ReplyReport> = {
  conversationId: 'free',
  reason: 'untrue',
  createdAt: INSTANT,
};

const safetyNote: RecordFields<SafetyNote> = {
  section: 'warningSigns',
  text: 'I stop answering friends',
  createdAt: INSTANT,
};

const safetyContact: RecordFields<SafetyContact> = {
  section: 'contacts',
  name: 'Ana',
  phoneNumber: '555 0100',
  createdAt: INSTANT,
};

/** A valid document of each collection, with its path relative to `users/{uid}`. */
export const STORED_DOCUMENTS = {
  profile: { path: '', fields: profile },
  introAnswers: { path: 'introAnswers/intro', fields: { feelings: ['tired'] } },
  usageCounter: { path: 'usageCounters/2027-01-09', fields: { messagesSent: 5 } },
  plan: { path: 'plans/plan', fields: { status: 'active' } },
  day: { path: 'plans/plan/days/plan-day-2', fields: { state: 'locked' } },
  smallStep: { path: 'smallSteps/plan-day-1', fields: smallStep },
  memory: { path: 'memories/memory', fields: memory },
  conversation: { path: 'conversations/free', fields: { stage: 'open' } },
  message: { path: 'conversations/free/messages/message', fields: message },
  sentMessage: { path: 'conversations/free/messages/sent', fields: { ...message, status: 'sent' } },
  reply: {
    path: 'conversations/free/messages/message-reply',
    fields: { ...message, role: 'assistant' },
  },
  journalEntry: { path: 'journalEntries/entry', fields: journalEntry },
  moodRating: { path: 'moodRatings/plan-day-1-before', fields: moodRating },
  exerciseFeedback: { path: 'exerciseFeedback/box-breathing', fields: exerciseFeedback },
  replyReport: { path: 'replyReports/message-reply', fields: replyReport },
  safetyNote: { path: 'safetyPlanItems/note', fields: safetyNote },
  safetyContact: { path: 'safetyPlanItems/contact', fields: safetyContact },
};

export type DocumentName = keyof typeof STORED_DOCUMENTS;
