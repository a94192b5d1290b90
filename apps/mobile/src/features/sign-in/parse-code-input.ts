import { SIGN_IN_CODE_LENGTH } from '@tendril/domain/limits';
import { normalizeCode } from '@tendril/domain/sign-in';

/**
 * The code after the field's text changed to `input`. Digits that overflow the field replace
 * `previousCode`, so a paste or autofill needs no deleting first. Null when they are too many.
 */
export function parseCodeInput(input: string, previousCode: string): string | null {
  const digits = normalizeCode(input).replace(/\D/g, '');
  if (digits.length <= SIGN_IN_CODE_LENGTH) return digits;
  const addedDigits = digits.replace(previousCode, '');
  return addedDigits.length <= SIGN_IN_CODE_LENGTH ? addedDigits : null;
}
