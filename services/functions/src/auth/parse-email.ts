import { isValidEmail, normalizeEmail } from '@tendril/domain/sign-in';

import { Refusal } from '../lib/refusal';

/** Returns the normalized address, which is the recipient, the account's key and the limits' key. */
export function parseEmail(input: string): string {
  if (!isValidEmail(input)) throw new Refusal('invalidEmail', 'email must be exactly one address');
  return normalizeEmail(input);
}
