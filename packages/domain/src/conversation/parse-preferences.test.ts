import { REPLY_LENGTHS, TONES } from '../records';
import { INTRO_CHIPS } from './intro-chips';
import { parseReplyLength, parseTone } from './parse-preferences';

describe('parseTone', () => {
  it('reads each chip', () => {
    expect(INTRO_CHIPS.tone.labels.map(parseTone)).toEqual(TONES);
  });

  it.each([
    [' GENTLE please 🙏', 'gentle'],
    ['be kind to me', 'gentle'],
    ['not too direct, go gently', 'gentle'],
    ['no jokes just be straight with me', 'direct'],
    ['Don’t sugarcoat it', 'direct'],
    ['direct but kind', 'direct'],
    ['kind of playful', 'playful'],
    ['honestly, playful', 'playful'],
    ['to be honest gentle', 'gentle'],
    ['I don’t mind playful', 'playful'],
    ['the last one', 'playful'],
    ['anything but gentle', 'direct'],
    ['don’t be too soft', 'direct'],
    ['tough love', 'direct'],
    ['anything but playful', null],
    ['not playful', null],
    ['you pick', null],
  ])('reads %j as %s', (text, expectedTone) => {
    expect(parseTone(text)).toBe(expectedTone);
  });
});

describe('parseReplyLength', () => {
  it('reads each chip', () => {
    expect(INTRO_CHIPS.replyLength.labels.map(parseReplyLength)).toEqual(REPLY_LENGTHS);
  });

  it.each([
    ['keep it brief', 'short'],
    ['Not too long', 'short'],
    ['more concise', 'short'],
    ['I don’t like long messages', 'short'],
    ['as long as they’re short', 'short'],
    ['I can’t read long messages', 'short'],
    ['long ones overwhelm me, keep it short', 'short'],
    ['MEDIUM', 'medium'],
    ['a bit more', 'medium'],
    ['not too short', 'medium'],
    ['I don’t know maybe longer', 'medium'],
    ['whatever', null],
  ])('reads %j as %s', (text, expectedLength) => {
    expect(parseReplyLength(text)).toBe(expectedLength);
  });
});
