import { normalizeText, truncateText } from './text';

it('does not truncate inside a surrogate pair', () => {
  expect(truncateText('ab🌱', 3)).toBe('ab');
});

it('keeps an emoji that fits the limit exactly', () => {
  expect(truncateText('ab🌱c', 4)).toBe('ab🌱');
});

it.each([
  ['case', 'CAN’T Sleep', "can't sleep"],
  ['spacing', '  long\n\u00A0day ', 'long day'],
  ['accents', 'Café', 'cafe'],
  ['curly quotes', '“fine”', '"fine"'],
  ['zero-width characters', 'ti\u200Bred', 'tired'],
])('normalizes %s', (_feature, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
