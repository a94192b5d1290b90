import { render, screen } from '@testing-library/react-native';

import { TextScaleContext } from '@/constants/theme';
import { updateDisplayPreferences } from '@/lib/display-preferences';

import { AppText } from './app-text';

it('applies maxFontSizeMultiplier to the product of the app and system scales', () => {
  updateDisplayPreferences({ textSize: 'largest' });

  render(<AppText maxFontSizeMultiplier={1.25}>Home</AppText>);

  expect(screen.getByText('Home')).toHaveStyle({ fontSize: 20 });
  expect(screen.getByText('Home')).toHaveProp('maxFontSizeMultiplier', 1);
});

it.each([
  ['body', 32],
  ['display', 46],
] as const)('limits %s text to %d points', (variant, expectedFontSize) => {
  render(
    <TextScaleContext value={3}>
      <AppText variant={variant}>Home</AppText>
    </TextScaleContext>,
  );

  expect(screen.getByText('Home')).toHaveStyle({ fontSize: expectedFontSize });
});
