import type { ExerciseId } from './plan';

export type ConversationKind = 'intro' | 'checkIn' | 'session' | 'free';

export const INTRO_STAGES = [
  'name',
  'feelings',
  'stressors',
  'goals',
  'tone',
  'replyLength',
] as const;
export type IntroStage = (typeof INTRO_STAGES)[number];

export const CHECK_IN_STAGES = ['feelings', 'stressors', 'goals'] as const;

export type SessionStage = 'prompt' | 'exercise' | 'reflection' | 'smallStep';

/** What the conversation waits for. Free chat is always `open`. */
export type ConversationStage = IntroStage | SessionStage | 'open' | 'done';

export interface Conversation {
  id: string;
  kind: ConversationKind;
  /** Set for a session. */
  planId: string | null;
  /** Set for a session. */
  dayId: string | null;
  stage: ConversationStage;
  /** Index of the question within `stage`: for `prompt`, an index into the day's `prompts`. */
  promptIndex: number;
  /** Answered user messages, without crisis messages. */
  userMessageCount: number;
  /** True while `unextractedMessageIds` is not empty. */
  needsExtraction: boolean;
  createdAt: Date;
  /** The answered user messages that `extractMemories` has not read. */
  unextractedMessageIds?: string[];
  /** Firestore's time of the newest question or crisis reply. An older message answers neither. */
  stageStartedAt?: Date;
  /** True while the newest assistant message is a crisis reply, which asks about safety. */
  isAfterCrisis?: boolean;
  /** The yes of `screenCrisis` for a message that is not stored yet. */
  flaggedText?: FlaggedText;
  /** Firestore's time of the last `clearChat`. An older message gets no reply. */
  clearedAt?: Date;
}

export const CRISIS_CATEGORIES = [
  'suicide',
  'selfHarm',
  'overdose',
  'harmToOthers',
  'abuse',
  'eatingDisorder',
] as const;
export type CrisisCategory = (typeof CRISIS_CATEGORIES)[number];

export interface FlaggedText {
  /** The SHA-256 digest of the normalized text. */
  hash: string;
  category: CrisisCategory;
}

export type InputMode = 'text' | 'voice';

/**
 * Only the server writes `sent`, when the reply is complete, and it is final. For an assistant
 * message, `sending` means that its text is still growing.
 */
type MessageStatus = 'sending' | 'sent' | 'failed';

export interface ReplySuggestions {
  followUps: string[];
  exerciseId: ExerciseId | null;
}

export interface Message {
  id: string;
  role: 'user' | 'assistant' | 'system';
  text: string;
  inputMode: InputMode;
  status: MessageStatus;
  /** Firestore's time. A reply is dated just after its user message, so it stays beside it. */
  createdAt: Date;
  /** Server-only, so absent until screened. True on a crisis message and on its bundled reply. */
  crisisFlag?: boolean;
  crisisCategory?: CrisisCategory;
  /** Server-only: the provider refused a request that held this message before it was screened. */
  wasRefusedByModel?: boolean;
  suggestions?: ReplySuggestions;
  /** Server-only: this reply has had its one model request for `suggestions`. */
  hasSuggestionCall?: boolean;
  /** Server-only: the `chatReply` call that holds the lease on this user message. */
  attemptId?: string;
  leaseExpiresAt?: Date;
  /** Server-only: the id of the usage counter that counted this user message. */
  usageCounterId?: string;
}

/** The answers of one intro or check-in, under that conversation's id. */
export interface IntroAnswers {
  id: string;
  feelings: string[];
  stressors: string[];
  goals: string[];
  freeText: string;
  /** Firestore's time of the oldest answer, which is compared with `contextStartAt`. */
  startedAt: Date;
  completedAt: Date | null;
}

export const REPORT_REASONS = ['harmful', 'medicalAdvice', 'untrue', 'unhelpful'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export interface ReplyReport {
  /** The id of the reported message. */
  id: string;
  conversationId: string;
  reason: ReportReason;
  createdAt: Date;
}
