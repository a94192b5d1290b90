import type { CallableRequest, ServerTime } from '@tendril/domain/callables';
import { getLocalDate, getNextMidnight, isKnownTimeZone } from '@tendril/domain/time';

import { applyAccessRules, readAccessState } from '../days/access-state';
import type { UserContext } from '../dependencies';
import { Refusal } from '../lib/refusal';
import { runTransaction } from '../lib/run-transaction';
import { getProfileRef } from '../lib/user-refs';
import { createAccount, type Location } from './create-account';
import { getTombstones } from './tombstones';

const DEFAULT_LOCATION: Location = { timezone: 'UTC', country: null };

/**
 * A phone can report a time zone that is newer than the server's data, or a region such as `419`.
 * Refusing it would lock the user out, so the stored value stays.
 */
function resolveLocation(stored: Location, reported: Location): Location {
  const timezone = isKnownTimeZone(reported.timezone) ? reported.timezone : stored.timezone;
  const reportedCountry = reported.country?.toUpperCase().match(/^[A-Z]{2}$/)?.[0] ?? null;
  // The user can choose a country, so only a change of time zone replaces the stored one.
  const country =
    timezone === stored.timezone
      ? (stored.country ?? reportedCountry)
      : (reportedCountry ?? stored.country);
  return { timezone, country };
}

export function syncAccount(
  context: UserContext,
  request: CallableRequest<'syncAccount'>,
): Promise<ServerTime> {
  const { firestore, clock, uid } = context;
  return runTransaction(firestore, async (transaction) => {
    const [profileSnapshot, tombstone] = await Promise.all([
      transaction.get(getProfileRef(context)),
      transaction.get(getTombstones(firestore).doc(uid)),
    ]);
    if (tombstone.exists) throw new Refusal('accountDeleted', 'The account has a tombstone');

    const now = clock.getNow();
    const profile = profileSnapshot.data();
    const location = resolveLocation(profile ?? DEFAULT_LOCATION, request);
    if (profile) {
      const state = await readAccessState(transaction, firestore, profile);
      applyAccessRules(transaction, firestore, state, now);
      if (location.timezone !== profile.timezone || location.country !== profile.country) {
        transaction.update(profileSnapshot.ref, location);
      }
    } else {
      createAccount(transaction, context, location, now);
    }
    return {
      nowMs: now.getTime(),
      localDate: getLocalDate(now, location.timezone),
      nextMidnightMs: getNextMidnight(now, location.timezone).getTime(),
    };
  });
}
