import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH } from '@tendril/domain/limits';

import type { StoredCode } from './sign-in-records';

const SALT_BYTE_COUNT = 16;

function hashCode(code: string, salt: string): Buffer {
  return createHmac('sha256', salt).update(code).digest();
}

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function createStoredCode(code: string, now: Date): StoredCode {
  const salt = randomBytes(SALT_BYTE_COUNT).toString('hex');
  const hash = hashCode(code, salt).toString('hex');
  return { salt, hash, sentAtMs: now.getTime(), wrongAttemptCount: 0 };
}

export function matchesStoredCode(code: string, { salt, hash }: StoredCode): boolean {
  return timingSafeEqual(hashCode(code, salt), Buffer.from(hash, 'hex'));
}
