import { AI_CONSENT_VERSION, MAX_AI_CALLS_PER_MINUTE } from '@tendril/domain/limits';
import * as fc from 'fast-check';

import {
  addUsage,
  createEmptyCounter,
  findUsageRefusal,
  SCREENING_COST,
  type Usage,
} from './usage-limits';

const NOW = new Date('2027-03-01T12:00:00Z');
const FREE_PROFILE = {
  aiConsentVersion: AI_CONSENT_VERSION,
  isSubscriber: false,
  subscriptionExpiresAt: null,
};
const CALL_COST = { modelCallCount: 1, messageCount: 0, countsTowardRate: true };

function buildUsage(counterFields: Partial<Usage['counter']> = {}): Usage {
  return {
    profile: FREE_PROFILE,
    counter: { ...createEmptyCounter('2027-03-01'), ...counterFields },
    now: NOW,
  };
}

describe('findUsageRefusal', () => {
  it('requires the current consent version', () => {
    const profile = { ...FREE_PROFILE, aiConsentVersion: AI_CONSENT_VERSION - 1 };

    expect(findUsageRefusal({ ...buildUsage(), profile }, CALL_COST)?.reason).toBe(
      'consentRequired',
    );
  });

  it.each([
    [374, undefined],
    [375, 'modelQuotaExceeded'],
  ])('answers 11 model calls after %i with %s', (modelCallCount, expectedReason) => {
    const cost = { ...CALL_COST, modelCallCount: 11 };

    expect(findUsageRefusal(buildUsage({ modelCallCount }), cost)?.reason).toBe(expectedReason);
  });

  it('allows screening at the message quota and the rate limit', () => {
    const recentCallTimesMs = Array.from({ length: MAX_AI_CALLS_PER_MINUTE }, () => NOW.getTime());
    const usage = buildUsage({ messagesSent: 5, recentCallTimesMs });

    expect(findUsageRefusal(usage, SCREENING_COST)).toBeNull();
  });

  it('refuses a call exactly when 20 were allowed in the minute before it', () => {
    const delaysArbitrary = fc.array(fc.nat(4000), { minLength: 40, maxLength: 120 });
    const property = fc.property(delaysArbitrary, (delaysMs) => {
      const usage = buildUsage();
      const allowedTimesMs: number[] = [];
      for (const delayMs of delaysMs) {
        const nowMs = usage.now.getTime() + delayMs;
        usage.now = new Date(nowMs);
        const callCount = allowedTimesMs.filter((timeMs) => timeMs > nowMs - 60_000).length;

        const isAllowed = findUsageRefusal(usage, CALL_COST) === null;

        expect(isAllowed).toBe(callCount < MAX_AI_CALLS_PER_MINUTE);
        if (!isAllowed) continue;
        usage.counter = addUsage(usage, CALL_COST);
        allowedTimesMs.push(nowMs);
      }
    });
    fc.assert(property, { seed: 20270109, numRuns: 50 });
  });
});
