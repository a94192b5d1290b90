import { render, screen } from '@testing-library/react-native';

import { PALETTES } from '@/constants/palettes';

import { Heading } from './heading';

it('highlights the phrase and its punctuation', () => {
  render(<Heading highlight="slow down">Today, let’s slow down.</Heading>);

  expect(screen.getByText('slow down.')).toHaveStyle({
    backgroundColor: PALETTES.light.standard.highlight,
  });
});

it.each(['rest', 'absent', '', '(.*'])(
  'keeps the whole text when the phrase is "%s"',
  (highlight) => {
    render(<Heading highlight={highlight}>Time to rest, really rest.</Heading>);

    expect(screen.getByRole('heading')).toHaveTextContent('Time to rest, really rest.');
  },
);
