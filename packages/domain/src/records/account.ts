export const TONES = ['gentle', 'direct', 'playful'] as const;
export type Tone = (typeof TONES)[number];

export const REPLY_LENGTHS = ['short', 'medium'] as const;
export type ReplyLength = (typeof REPLY_LENGTHS)[number];

export const BILLING_PLAN_IDS = ['weekly', 'monthly', 'twelveWeek'] as const;
export type BillingPlanId = (typeof BILLING_PLAN_IDS)[number];

/** Version of the layout of everything under `users/{uid}`. */
export const DATA_FORMAT_VERSION = 1;

/** The profile fields that the owner may update. */
export interface Preferences {
  /** Empty until the intro's first answer. */
  displayName: string;
  tone: Tone;
  replyLength: ReplyLength;
  voiceEnabled: boolean;
  /** `HH:mm`, or null when reminders are off. */
  reminderTime: string | null;
  /** ISO 3166-1 alpha-2, or null when the device gives none. */
  country: string | null;
  /** Null before consent and after its withdrawal. */
  aiConsentVersion: number | null;
  aiConsentAt: Date | null;
}

export interface Profile extends Preferences {
  id: string;
  formatVersion: number;
  /** IANA time zone name. */
  timezone: string;
  disclaimerAcceptedAt: Date;
  isSubscriber: boolean;
  subscriptionPlanId: BillingPlanId | null;
  /** Stays set after expiry, which tells a lapsed subscriber from a free user. */
  subscriptionExpiresAt: Date | null;
  /** The newest plan, whatever its status. */
  currentPlanId: string | null;
  /** Nothing that the user wrote before this instant enters a prompt. */
  contextStartAt: Date | null;
  lastCrisisAt: Date | null;
  createdAt: Date;
}

export interface UsageCounter {
  /** The user's local date, `yyyy-MM-dd`. */
  id: string;
  messagesSent: number;
  modelCallCount: number;
  hasCrisis: boolean;
  /** Times of the AI-backed calls of the last minute. */
  recentCallTimesMs?: number[];
}

export interface Memory {
  id: string;
  fact: string;
  sourceMessageId: string;
  source: 'intro' | 'checkIn' | 'session' | 'free';
  /** Set when `source` is `session`. */
  sourceDayNumber: number | null;
  isPinned: boolean;
  createdAt: Date;
}

export interface Ad {
  id: string;
  title: string;
  body: string;
  url: string;
}
