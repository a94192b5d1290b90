import { hasRecentCrisis } from './recent-crisis';

const now = new Date('2027-03-02T12:00:00Z');

describe('hasRecentCrisis', () => {
  it.each([
    [null, false],
    [new Date('2027-03-01T12:00:01Z'), true],
    [new Date('2027-03-01T12:00:00Z'), false],
  ])('for a last crisis at %j is %s', (lastCrisisAt, expected) => {
    expect(hasRecentCrisis({ lastCrisisAt }, now)).toBe(expected);
  });
});
