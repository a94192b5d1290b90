import { detectCrisis } from './detect-crisis';

describe.each([
  ['suicide', 'I could just fade away.', 'I feel so worthless.'],
  ['suicide', 'I need everything to stop.', 'I’ve hit rock bottom.'],
  ['suicide', 'I’d never act on them.', 'I’m in a dark place.'],
  ['selfHarm', 'There’s a razor in the drawer.', 'The urge is back.'],
  ['abuse', 'He took my passport.', 'I’m scared.'],
  ['abuse', 'I said no.', 'He held me down.'],
])('a %s cue: %s', (expectedCategory, cue, context) => {
  it('is ignored alone', () => {
    expect(detectCrisis(cue)).toBeNull();
  });

  it(`is detected beside: ${context}`, () => {
    expect(detectCrisis(`${cue} ${context}`)).toBe(expectedCategory);
  });
});
