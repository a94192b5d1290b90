import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import {
  createThemedStyles,
  useColors,
  useColorSchemeName,
  useTypography,
} from '@/constants/theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. Its parent draws the border and the focus state. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const typography = useTypography('body');
  const colorSchemeName = useColorSchemeName();

  return (
    <TextInput
      keyboardAppearance={colorSchemeName}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={typography.maxFontSizeMultiplier}
      // iOS draws single-line input off center when it has a line height.
      style={[{ fontSize: typography.style.fontSize }, styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
}));
