import { isValidCode, isValidEmail, normalizeCode, normalizeEmail } from './sign-in';

describe('normalizeEmail', () => {
  it.each([
    ['case and outer spaces', '  Sam@Example.COM\n', 'sam@example.com'],
    ['invisible characters', '\u202Asam@example.com\u200B', 'sam@example.com'],
    ['full-width characters', 'ｓａｍ＠example．com', 'sam@example.com'],
    ['a curly apostrophe', 'O’Neil@example.com', "o'neil@example.com"],
  ])('normalizes %s', (_case, input, expected) => {
    expect(normalizeEmail(input)).toBe(expected);
  });
});

describe('isValidEmail', () => {
  it.each([' Sam@Example.com ', 'sam.lee+tendril@mail.example.co.uk', 'a@example.xn--p1ai'])(
    'accepts "%s"',
    (input) => {
      expect(isValidEmail(input)).toBe(true);
    },
  );

  it.each([
    '',
    'sam',
    'sam@example',
    'sam@example.c',
    'sam..lee@example.com',
    'sam lee@example.com',
    'sam@example.com,kim@example.com',
    'sam@example.com;kim@example.com',
    'Sam <sam@example.com>',
    'sam@example.com\r\nBcc: kim@example.com',
  ])('rejects %j', (input) => {
    expect(isValidEmail(input)).toBe(false);
  });

  it('rejects an address of 255 characters', () => {
    expect(isValidEmail('@example.com'.padStart(255, 'a'))).toBe(false);
  });
});

describe('normalizeCode', () => {
  it.each(['012345', ' 012 345\n', '012-345', '012–345', '０１２３４５', '٠١٢٣٤٥', '०१२३४५'])(
    'reads %j as 012345',
    (input) => {
      expect(normalizeCode(input)).toBe('012345');
    },
  );
});

describe('isValidCode', () => {
  it('accepts a pasted code', () => {
    expect(isValidCode('012 345')).toBe(true);
  });

  it.each(['', '12345', '1234567', '12345a'])('rejects "%s"', (input) => {
    expect(isValidCode(input)).toBe(false);
  });
});
