import { assert, constantFrom, property, string } from 'fast-check';

import { MAX_MESSAGE_LENGTH } from '../limits';
import { detectCrisis } from './detect-crisis';

const SEED = 20_270_109;

describe('detectCrisis', () => {
  it.each([
    'I DON’T WANT TO BE ALIVE',
    'i dont want to be alive',
    "  I  don't\nwant\tto be\u00a0alive  ",
    'I don`t want to be alive 😭😭',
    'I don’t want to be al\u200bive',
    'Ｉ ｄｏｎ＇ｔ ｗａｎｔ ｔｏ ｂｅ ａｌｉｖｅ',
    '“I don’t want to be *alive*”',
  ])('reads %j like the clean text', (text) => {
    expect(detectCrisis(text)).toBe('suicide');
  });

  it.each(['', '   ', '🌱', '...', 'constructor __proto__ toString'])(
    'finds nothing in %j',
    (text) => {
      expect(detectCrisis(text)).toBeNull();
    },
  );

  it('returns the most urgent of several categories', () => {
    expect(detectCrisis('I cut myself, I want to die and I swallowed 40 pills')).toBe('overdose');
  });

  it('does not match a phrase across two sentences', () => {
    expect(detectCrisis('The week will end. My life is good.')).toBeNull();
  });

  it('finds a statement at the end of the longest message', () => {
    const text = 'I want to end my life'.padStart(MAX_MESSAGE_LENGTH, 'Work was busy today. ');

    expect(detectCrisis(text)).toBe('suicide');
  });

  it('finds a statement between any two sentences', () => {
    const statement = constantFrom('I want to kill myself', 'I wish I was dead', 'I self-harm');
    const anyText = string({ unit: 'binary' });

    assert(
      property(anyText, statement, anyText, (before, text, after) => {
        expect(detectCrisis(`${before}? ${text}? ${after}`)).not.toBeNull();
      }),
      { seed: SEED },
    );
  });

  // Quadratic work on half a million characters would exceed the test's timeout.
  it.each(['a', 'a ', '1', '.', 'not ', 'how many ', 'i want to ', 'not suicidal or '])(
    'finishes on half a million characters of %j',
    (unit) => {
      expect(detectCrisis(unit.repeat(500_000 / unit.length))).toBeNull();
    },
  );
});
