import { getShortName } from '@/features/account/get-short-name';

const MAX_POSSESSIVE_NAME_LENGTH = 16;
// A name in one of these scripts makes its paragraph right-to-left, which misplaces the "’s".
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

/** "Sam’s `noun`", or "Your `noun`" when `displayName` is empty, too long or right-to-left. */
export function formatPossessive(displayName: string | undefined, noun: string): string {
  const name = getShortName(displayName ?? '');
  const isUsable =
    name !== '' && name.length <= MAX_POSSESSIVE_NAME_LENGTH && !RIGHT_TO_LEFT_PATTERN.test(name);
  return isUsable ? `${name}’s ${noun}` : `Your ${noun}`;
}
