import { parseCodeInput } from './parse-code-input';

it.each(['123456', '123 456', '123-456', ' 123456\n', '１２３４５６', 'Your code is 123456.'])(
  'reads the code from %j',
  (input) => {
    expect(parseCodeInput(input, '')).toBe('123456');
  },
);

it.each([
  ['after', '999999123 456', '999999'],
  ['before', '123456999999', '999999'],
  ['after part of', '12123456', '12'],
])('takes a code pasted %s an earlier one', (_position, input, previousCode) => {
  expect(parseCodeInput(input, previousCode)).toBe('123456');
});

it('starts again when a digit is typed into a full field', () => {
  expect(parseCodeInput('9999991', '999999')).toBe('1');
});

it('refuses a paste with too many digits', () => {
  expect(parseCodeInput('12345678', '')).toBeNull();
});
