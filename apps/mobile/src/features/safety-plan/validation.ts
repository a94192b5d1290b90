import { MAX_NAME_LENGTH } from '@tendril/domain/limits';
import { MAX_PHONE_NUMBER_LENGTH, MAX_SAFETY_PLAN_ITEM_LENGTH } from '@tendril/domain/records';
import { convertDigitsToAscii, normalizeText } from '@tendril/domain/text';

const PHONE_NUMBER_PATTERN = /^\(?\+?[\d ()./-]+$/;
const MIN_PHONE_DIGIT_COUNT = 3;

/** A number copied from Contacts carries invisible direction marks and typographic hyphens. */
export function normalizePhoneNumber(input: string): string {
  return convertDigitsToAscii(normalizeText(input)).replace(/\p{Pd}/gu, '-');
}

// Each function takes normalized input, and returns a message for the user or null.

export function findNoteError(note: string): string | null {
  if (note === '') return 'Write a few words first.';
  if (note.length <= MAX_SAFETY_PLAN_ITEM_LENGTH) return null;
  return `Keep it to ${MAX_SAFETY_PLAN_ITEM_LENGTH} characters, so it’s quick to read.`;
}

export function findContactNameError(name: string): string | null {
  if (name === '') return 'Add their name.';
  return name.length <= MAX_NAME_LENGTH ? null : `Keep the name to ${MAX_NAME_LENGTH} characters.`;
}

export function findPhoneNumberError(phoneNumber: string): string | null {
  if (phoneNumber === '') return 'Add their number.';
  const isValid =
    PHONE_NUMBER_PATTERN.test(phoneNumber) &&
    phoneNumber.length <= MAX_PHONE_NUMBER_LENGTH &&
    phoneNumber.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
  return isValid ? null : 'That doesn’t look like a phone number.';
}
