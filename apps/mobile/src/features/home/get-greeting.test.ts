import { getGreeting } from './get-greeting';

it.each([
  [2, 'Hello, Sam'],
  [5, 'Good morning, Sam'],
  [12, 'Good afternoon, Sam'],
  [18, 'Good evening, Sam'],
])('greets at %i:00 with "%s"', (hour, expected) => {
  expect(getGreeting(new Date(2027, 2, 1, hour), 'Sam')).toBe(expected);
});

it('omits an empty name', () => {
  expect(getGreeting(new Date(2027, 2, 1, 9), '')).toBe('Good morning');
});

it('is short in a compact layout', () => {
  expect(getGreeting(new Date(2027, 2, 1, 15), 'Sam', true)).toBe('Hi, Sam');
});
