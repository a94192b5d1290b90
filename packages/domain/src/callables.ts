import type { BillingPlanId, CrisisCategory, PlanStatus } from './records';

export const FUNCTIONS_REGION = 'us-central1';

export const RECORDING_MIME_TYPES = ['audio/mp4', 'audio/webm'] as const;
export type RecordingMimeType = (typeof RECORDING_MIME_TYPES)[number];

export interface Entitlement {
  isSubscriber: boolean;
  planId: BillingPlanId | null;
  expiresAtMs: number | null;
}

export interface ScreeningResult {
  crisisCategory: CrisisCategory | null;
}

export interface ServerTime {
  nowMs: number;
  /** The id of today's usage counter. */
  localDate: string;
  nextMidnightMs: number;
}

export interface ExportedDocument {
  /** Relative to `users/{uid}`; empty for the profile. */
  path: string;
  /** Instants are ISO 8601 strings. */
  fields: Record<string, unknown>;
}

type Empty = Record<string, never>;

/** The request and response of every callable function. The app and the server share it. */
interface Callables {
  requestCode: { request: { email: string }; response: null };
  verifyCode: { request: { email: string; code: string }; response: { customToken: string } };

  /** Creates the profile and the free conversation, then applies expiry and unlocking. */
  syncAccount: { request: { timezone: string; country: string | null }; response: ServerTime };
  /** Verifies a store receipt. With a null receipt it only reads the entitlement. */
  syncEntitlement: { request: { receipt: string | null }; response: Entitlement };
  exportData: {
    request: { cursor: string | null };
    response: { documents: ExportedDocument[]; nextCursor: string | null };
  };
  deleteAccount: { request: { appleAuthorizationCode: string | null }; response: null };

  /** Creates a guided conversation with its opening messages, unless it exists. */
  startConversation: {
    request: { kind: 'intro' | 'checkIn' } | { kind: 'session'; planId: string; dayNumber: number };
    response: { conversationId: string };
  };
  /** Answers a stored user message. Resolves when the reply is complete. */
  chatReply: { request: { conversationId: string; messageId: string }; response: ScreeningResult };
  /** Writes `suggestions` on a finished reply of the free conversation. */
  suggestFollowUps: { request: { replyId: string }; response: null };
  /** Leaves a stage without a message. Does nothing once the session is past that position. */
  advanceSession: {
    request: {
      conversationId: string;
      stage: 'prompt' | 'exercise' | 'reflection';
      promptIndex: number;
      outcome: 'skipped' | 'finished';
    };
    response: null;
  };
  /** Screens a custom step first: on a crisis the day stays open. */
  completeDay: {
    request: { planId: string; dayNumber: number; smallStepText: string };
    response: ScreeningResult;
  };
  /** With `conversationId`, the model sees that conversation and `chatReply` keeps a yes. */
  screenCrisis: { request: { text: string; conversationId?: string }; response: ScreeningResult };
  clearChat: { request: Empty; response: null };
  transcribe: {
    request: { audioBase64: string; mimeType: RecordingMimeType };
    response: { text: string };
  };

  /** Builds the first plan, retries a failed or dead attempt, or builds the next plan. */
  generatePlan: { request: Empty; response: { planId: string; status: PlanStatus } };

  /** Reads up to three of the conversations that have `needsExtraction`. */
  extractMemories: { request: Empty; response: null };
  deleteMemory: { request: { memoryId: string }; response: null };
}

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = Callables[Name]['request'];
export type CallableResponse<Name extends CallableName> = Callables[Name]['response'];

/** The server's timeout for each callable. The app waits equally long. */
export const CALLABLE_TIMEOUT_SECONDS: Record<CallableName, number> = {
  requestCode: 40,
  verifyCode: 30,
  syncAccount: 30,
  syncEntitlement: 30,
  exportData: 120,
  deleteAccount: 300,
  startConversation: 30,
  chatReply: 60,
  suggestFollowUps: 40,
  advanceSession: 30,
  completeDay: 45,
  screenCrisis: 45,
  clearChat: 300,
  transcribe: 60,
  generatePlan: 150,
  extractMemories: 120,
  deleteMemory: 30,
};

/** Sent as `details.reason` of a callable's error. The app branches on it. */
export const REFUSAL_REASONS = [
  'invalidRequest',
  'signedOut',
  'accountDeleted',
  'notFound',
  'wrongState',
  'invalidEmail',
  'wrongCode',
  'expiredCode',
  'tooManyAttempts',
  'resendTooSoon',
  'tooManyCodes',
  'mailUnavailable',
  'consentRequired',
  'subscriptionRequired',
  'dayLocked',
  'messageQuotaExceeded',
  'modelQuotaExceeded',
  'rateLimited',
  'replyInProgress',
  'modelUnavailable',
  'invalidReceipt',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];
