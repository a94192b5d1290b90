import { MAX_NAME_LENGTH } from '@tendril/domain/limits';
import { MAX_PHONE_NUMBER_LENGTH, MAX_SAFETY_PLAN_ITEM_LENGTH } from '@tendril/domain/records';
import { normalizeText } from '@tendril/domain/text';

const PHONE_NUMBER_PATTERN = /^\(?\+?[\d ()./-]+$/;
const MIN_PHONE_DIGIT_COUNT = 3;

/** The code point of zero in Arabic-Indic, Persian, Devanagari and Bengali digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

function convertToAsciiDigit(digit: string): string {
  const values = ZERO_CODE_POINTS.map((zero) => digit.charCodeAt(0) - zero);
  return String(values.find((value) => value >= 0 && value <= 9) ?? digit);
}

/**
 * A number copied from Contacts carries invisible direction marks and typographic hyphens, and a
 * phone keypad can type the digits of the phone's language.
 */
export function normalizePhoneNumber(input: string): string {
  return normalizeText(input)
    .replace(/\p{Pd}/gu, '-')
    .replace(/\p{Nd}/gu, convertToAsciiDigit);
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
