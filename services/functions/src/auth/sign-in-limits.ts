import { SIGN_IN_CODE_RESEND_SECONDS } from '@tendril/domain/limits';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@tendril/domain/sign-in';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';

import { Refusal } from '../lib/refusal';
import type { SignInRecord, StoredCode } from './sign-in-records';

const MAX_CODES_PER_HOUR = 5;
const MAX_WRONG_ATTEMPTS_PER_CODE = 5;
const MAX_WRONG_ATTEMPTS_PER_DAY = 15;

const SEND_WINDOW_HOURS = 1;
const WRONG_ATTEMPT_WINDOW_HOURS = 24;

/** The record as of `now`: without the history that has left its window, and with a renewed TTL. */
export function refreshRecord(
  id: string,
  storedRecord: SignInRecord | undefined,
  now: Date,
): SignInRecord {
  const { code = null, sendTimesMs = [], wrongAttemptTimesMs = [] } = storedRecord ?? {};
  return {
    id,
    code,
    sendTimesMs: sendTimesMs.filter((timeMs) => addHours(timeMs, SEND_WINDOW_HOURS) > now),
    wrongAttemptTimesMs: wrongAttemptTimesMs.filter(
      (timeMs) => addHours(timeMs, WRONG_ATTEMPT_WINDOW_HOURS) > now,
    ),
    deleteAt: addHours(now, WRONG_ATTEMPT_WINDOW_HOURS),
  };
}

function isAddressLocked(record: SignInRecord): boolean {
  return record.wrongAttemptTimesMs.length >= MAX_WRONG_ATTEMPTS_PER_DAY;
}

export function hasAttemptsLeft(record: SignInRecord): boolean {
  const wrongAttemptCount = record.code?.wrongAttemptCount ?? 0;
  return wrongAttemptCount < MAX_WRONG_ATTEMPTS_PER_CODE && !isAddressLocked(record);
}

export function isCodeExpired(code: StoredCode, now: Date): boolean {
  return addMinutes(code.sentAtMs, SIGN_IN_CODE_LIFETIME_MINUTES) <= now;
}

export function assertCanSendCode(record: SignInRecord, now: Date): void {
  if (isAddressLocked(record)) {
    throw new Refusal(
      'tooManyCodes',
      `The address reached ${MAX_WRONG_ATTEMPTS_PER_DAY} wrong attempts in a day`,
    );
  }
  if (record.code && addSeconds(record.code.sentAtMs, SIGN_IN_CODE_RESEND_SECONDS) > now) {
    throw new Refusal(
      'resendTooSoon',
      `The last code is under ${SIGN_IN_CODE_RESEND_SECONDS} s old`,
    );
  }
  if (record.sendTimesMs.length >= MAX_CODES_PER_HOUR) {
    throw new Refusal('tooManyCodes', `The address reached ${MAX_CODES_PER_HOUR} codes in an hour`);
  }
}
