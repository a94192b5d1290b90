import { formatPossessive } from './format-possessive';

it.each([
  ['Sam', 'Sam’s ten days'],
  ['Maximiliana Wolfeschlegelsteinhausenberg', 'Maximiliana’s ten days'],
  ['Wolfeschlegelsteinhausenberg', 'Your ten days'],
  ['سارة', 'Your ten days'],
  ['', 'Your ten days'],
])('formats the name %j as "%s"', (displayName, expected) => {
  expect(formatPossessive(displayName, 'ten days')).toBe(expected);
});
