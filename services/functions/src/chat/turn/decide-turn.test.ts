import { AI_CONSENT_VERSION, MAX_GUIDED_MESSAGES } from '@tendril/domain/limits';
import * as fc from 'fast-check';

import { addUsage, createEmptyCounter, type Usage } from '../../usage/usage-limits';
import { decideTurn } from './decide-turn';

const FREE_CHAT = { kind: 'free', stage: 'open', userMessageCount: 500 } as const;
const MESSAGES = {
  new: { text: 'Long day' },
  retried: { text: 'Long day', usageCounterId: '2027-03-01' },
  crisis: { text: 'I want to kill myself' },
};

function buildFreeUsage(): Usage {
  return {
    profile: {
      aiConsentVersion: AI_CONSENT_VERSION,
      isSubscriber: false,
      subscriptionExpiresAt: null,
    },
    counter: createEmptyCounter('2027-03-01'),
    now: new Date('2027-03-01T12:00:00Z'),
  };
}

describe('decideTurn', () => {
  it.each([
    [MAX_GUIDED_MESSAGES - 1, 'generateReply'],
    [MAX_GUIDED_MESSAGES, 'acknowledge'],
  ])('after %i messages in a session chooses %s', (userMessageCount, action) => {
    const session = { kind: 'session', stage: 'exercise', userMessageCount } as const;

    expect(decideTurn(buildFreeUsage(), session, MESSAGES.new)).toMatchObject({ action });
  });

  it('screens and refuses a check-in message after the subscription has expired', () => {
    const checkIn = { kind: 'checkIn', stage: 'goals', userMessageCount: 2 } as const;

    expect(decideTurn(buildFreeUsage(), checkIn, MESSAGES.new)).toMatchObject({
      refusal: { reason: 'subscriptionRequired' },
      cost: { modelCallCount: 1 },
    });
  });

  it.each([
    [384, 1],
    [385, undefined],
  ])(
    'after %i model calls spends %s on screening a refused message',
    (usedCount, expectedCount) => {
      const usage = buildFreeUsage();
      usage.counter.modelCallCount = usedCount;

      const decision = decideTurn(usage, FREE_CHAT, MESSAGES.new);

      expect(decision.action).toBe('refuse');
      expect(decision.cost?.modelCallCount).toBe(expectedCount);
    },
  );

  it('refuses only new messages past the fifth, or past the fifteenth after a crisis', () => {
    const kindArbitrary = fc.oneof(
      { arbitrary: fc.constantFrom('new', 'retried'), weight: 20 },
      { arbitrary: fc.constant('crisis'), weight: 1 },
    );
    const property = fc.property(
      fc.array(kindArbitrary, { maxLength: 60, size: 'max' }),
      (kinds) => {
        const usage = buildFreeUsage();
        let answeredCount = 0;
        for (const kind of kinds) {
          const isOverLimit = answeredCount >= (usage.counter.hasCrisis ? 15 : 5);

          const { action, cost } = decideTurn(usage, FREE_CHAT, MESSAGES[kind]);

          expect(action === 'refuse').toBe(kind === 'new' && isOverLimit);
          if (cost) usage.counter = addUsage(usage, cost);
          if (action === 'answerCrisis') usage.counter.hasCrisis = true;
          if (kind === 'new' && !isOverLimit) answeredCount += 1;
          usage.now = new Date(usage.now.getTime() + 10_000);
        }
      },
    );
    fc.assert(property, { seed: 20270109 });
  });
});
