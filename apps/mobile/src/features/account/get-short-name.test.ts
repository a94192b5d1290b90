import { getShortName } from './get-short-name';

it.each([
  ['Mary Jane', 'Mary Jane'],
  ['Maximiliana Wolfeschlegel', 'Maximiliana'],
  ['Dr. Maximiliana Wolfeschlegel', 'Dr. Maximiliana'],
  ['Oluwafunmilayo', 'Oluwafunmilayo'],
])('greets %s as %s', (displayName, expectedName) => {
  expect(getShortName(displayName)).toBe(expectedName);
});
