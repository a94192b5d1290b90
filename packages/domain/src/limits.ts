// Text limits count UTF-16 code units, as `String.length` and the security rules' `size()` do.
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_SMALL_STEP_LENGTH = 140;
export const MAX_MEMORY_LENGTH = 200;
export const MAX_NAME_LENGTH = 40;
export const MAX_JOURNAL_ENTRY_LENGTH = 10_000;

export const MAX_RECORDING_SECONDS = 60;
export const MAX_RECORDING_BYTES = 2 * 1024 * 1024;

export const PLAN_DAY_COUNT = 10;
export const FREE_DAY_COUNT = 1;

export const FREE_MESSAGES_PER_DAY = 5;
export const FREE_MESSAGES_ON_CRISIS_DAY = 15;
export const MAX_GUIDED_MESSAGES = 60;
export const MAX_AI_CALLS_PER_MINUTE = 20;
export const MAX_FREE_MODEL_CALLS_PER_DAY = 400;

export const CONTEXT_MESSAGE_COUNT = 20;
export const CONTEXT_MEMORY_COUNT = 30;
export const MAX_PINNED_MEMORIES = 10;
export const MAX_MEMORIES_PER_EXTRACTION = 3;

export const REPLY_TIMEOUT_MS = 30_000;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_RESEND_SECONDS = 30;

/** Raise it when the consent card changes in substance: every user is then asked again. */
export const AI_CONSENT_VERSION = 1;
