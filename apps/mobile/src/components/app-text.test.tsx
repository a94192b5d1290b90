import { render, screen } from '@testing-library/react-native';

import { updateDisplayPreferences } from '@/lib/display-preferences';

import { AppText } from './app-text';

it('applies maxFontSizeMultiplier to the product of the app and system scales', () => {
  updateDisplayPreferences({ textSize: 'largest' });

  render(<AppText maxFontSizeMultiplier={1.25}>Home</AppText>);

  expect(screen.getByText('Home')).toHaveStyle({ fontSize: 20 });
  expect(screen.getByText('Home')).toHaveProp('maxFontSizeMultiplier', 1);
});
