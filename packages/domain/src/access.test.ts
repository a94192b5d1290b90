import { countRemainingMessages, getDayAccess, hasSubscription } from './access';

const NOW = new Date('2027-01-09T12:00:00Z');

it('ends a subscription at its expiry, before any sync', () => {
  expect(hasSubscription({ isSubscriber: true, subscriptionExpiresAt: NOW }, NOW)).toBe(false);
});

it.each([
  [null, 5],
  [{ messagesSent: 5, hasCrisis: false }, 0],
  [{ messagesSent: 9, hasCrisis: false }, 0],
  [{ messagesSent: 5, hasCrisis: true }, 10],
])('leaves the counter %j with %d messages', (counter, expected) => {
  expect(countRemainingMessages(counter)).toBe(expected);
});

it.each`
  planNumber | dayNumber | state          | startedAt | isSubscribed | expected
  ${1}       | ${1}      | ${'available'} | ${null}   | ${false}     | ${'ready'}
  ${1}       | ${2}      | ${'locked'}    | ${null}   | ${false}     | ${'needsSubscription'}
  ${1}       | ${2}      | ${'available'} | ${null}   | ${false}     | ${'needsSubscription'}
  ${1}       | ${3}      | ${'available'} | ${NOW}    | ${false}     | ${'inProgress'}
  ${1}       | ${2}      | ${'completed'} | ${NOW}    | ${false}     | ${'completed'}
  ${1}       | ${2}      | ${'locked'}    | ${null}   | ${true}      | ${'locked'}
  ${2}       | ${1}      | ${'available'} | ${null}   | ${false}     | ${'needsSubscription'}
`(
  'gives $expected for $state Day $dayNumber of plan $planNumber when isSubscribed is $isSubscribed',
  ({ planNumber, dayNumber, state, startedAt, isSubscribed, expected }) => {
    expect(getDayAccess({ planNumber }, { dayNumber, state, startedAt }, isSubscribed)).toBe(
      expected,
    );
  },
);
