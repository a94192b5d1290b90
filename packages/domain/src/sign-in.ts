import { SIGN_IN_CODE_LENGTH } from './limits';
import { convertDigitsToAscii } from './text';

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;

// One unquoted address: no display name, comment or list separator can name a second recipient.
const LOCAL_PART_ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const DOMAIN_LABEL = '[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?';
const TOP_LEVEL_DOMAIN = '[a-z][a-z0-9-]{0,61}[a-z0-9]';
const EMAIL_PATTERN = new RegExp(
  `^${LOCAL_PART_ATOM}(?:\\.${LOCAL_PART_ATOM})*@(?:${DOMAIN_LABEL}\\.)+${TOP_LEVEL_DOMAIN}$`,
);

const CODE_PATTERN = new RegExp(`^[0-9]{${SIGN_IN_CODE_LENGTH}}$`);

/** Maps full-width characters to ASCII, and drops the invisible ones that pasted text carries. */
function normalizeCharacters(input: string): string {
  return input.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

export function normalizeEmail(input: string): string {
  return normalizeCharacters(input).replace(/[‘’]/g, "'").trim().toLowerCase();
}

/** Accepts the address as typed or normalized. */
export function isValidEmail(input: string): boolean {
  const email = normalizeEmail(input);
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

/** Gives ASCII digits, without the spaces and dashes of a pasted code. */
export function normalizeCode(input: string): string {
  return convertDigitsToAscii(normalizeCharacters(input)).replace(/[\s\p{Pd}]/gu, '');
}

/** Accepts the code as typed or normalized. */
export function isValidCode(input: string): boolean {
  return CODE_PATTERN.test(normalizeCode(input));
}
