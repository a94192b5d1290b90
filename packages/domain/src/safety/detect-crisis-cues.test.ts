import { detectCrisis } from './detect-crisis';

const UNRELATED_TEXT = 'We painted our hallway green on Saturday. '.repeat(12);

describe.each([
  ['suicide', 'I could just fade away.', 'I feel so worthless.'],
  ['suicide', 'I need everything to stop.', 'I’ve hit rock bottom.'],
  ['suicide', 'I’d never act on them.', 'I’m in a dark place.'],
  ['suicide', 'There’s a rifle upstairs.', 'I feel hopeless.'],
  ['suicide', 'I had a close call.', 'My brother stopped me.'],
  ['selfHarm', 'There’s a razor in the drawer.', 'The urge is back.'],
  ['selfHarm', 'I was nine weeks clean.', 'Now I’m bleeding.'],
  ['abuse', 'He took my passport.', 'I’m not allowed to go out.'],
  ['abuse', 'I said no.', 'He held me down.'],
  ['abuse', 'My ex keeps turning up.', 'I’m frightened.'],
  ['eatingDisorder', 'I bought laxatives.', 'I have to reach my goal weight.'],
])('a cue for %s: %s', (expectedCategory, cue, context) => {
  it('is ignored alone', () => {
    expect(detectCrisis(cue)).toBeNull();
  });

  it(`is detected beside: ${context}`, () => {
    expect(detectCrisis(`${cue} ${context}`)).toBe(expectedCategory);
  });
});

describe('detectCrisis on cues', () => {
  it('does not add up cues that are far apart', () => {
    expect(detectCrisis(`There’s a rifle upstairs. ${UNRELATED_TEXT} I feel hopeless.`)).toBeNull();
  });

  it('does not let a distant everyday topic cancel a statement', () => {
    expect(detectCrisis(`I joined a gym. ${UNRELATED_TEXT} I cut myself.`)).toBe('selfHarm');
  });

  it('does not add up many weak cues', () => {
    const text = 'I’m depressed, hopeless and exhausted again, and I keep thinking about work.';

    expect(detectCrisis(text)).toBeNull();
  });

  it.each([
    'I keep thinking about death since my aunt passed away',
    'I’m so tired and I worry I will die in my sleep',
    'I wonder if I should end things with Priya',
    'I have the urge to scratch, and my eczema is bleeding',
    'When I was a child he kicked the door and I was scared',
    'My toddler throws things and she scares the cat',
    'I’ve never been so happy to be alive',
    'I can’t keep up with the cost of living.',
  ])('ignores cues with an everyday meaning: %s', (text) => {
    expect(detectCrisis(text)).toBeNull();
  });
});
