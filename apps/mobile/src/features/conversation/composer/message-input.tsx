import { MAX_MESSAGE_LENGTH } from '@tendril/domain/limits';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/app-text';
import { AppTextInput } from '@/components/app-text-input';
import { CharacterCounter } from '@/components/character-counter';
import {
  BORDER_WIDTHS,
  createThemedStyles,
  RADII,
  SPACING,
  useTypography,
} from '@/constants/theme';
import { useDraft } from '@/lib/drafts';

import { SubmitButton } from './submit-button';
import type { ComposerControls } from './use-composer';

const MAX_VISIBLE_LINES = 4;
// With one 22-point line, the field is a 48-point target.
const VERTICAL_PADDING = 13;

export interface MessageInputProps {
  composer: ComposerControls;
  placeholder?: string;
  inputRef?: Ref<TextInput>;
}

export function MessageInput({
  composer,
  placeholder = 'Message Pip…',
  inputRef,
}: MessageInputProps): ReactElement {
  const styles = useStyles();
  const typography = useTypography('body');
  const [draft, setDraft] = useDraft(composer.draftKey);
  const [isFocused, setIsFocused] = useState(false);
  const { length } = composer.formatMessage(draft);
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  return (
    <>
      <CharacterCounter length={length} limit={MAX_MESSAGE_LENGTH} />
      <View style={styles.row}>
        <View style={[styles.frame, isFocused && styles.focused, isTooLong && styles.invalid]}>
          {/* An invisible copy sets the height, so it also follows a draft that code changes. */}
          <AppText
            aria-hidden
            numberOfLines={MAX_VISIBLE_LINES}
            style={[styles.text, styles.sizer]}
          >
            {`${draft || placeholder}\u200B`}
          </AppText>
          <AppTextInput
            ref={inputRef}
            aria-label="Message"
            multiline
            placeholder={placeholder}
            value={draft}
            onChangeText={setDraft}
            onFocus={() => {
              setIsFocused(true);
            }}
            onBlur={() => {
              setIsFocused(false);
            }}
            style={[StyleSheet.absoluteFill, typography.style, styles.text]}
          />
        </View>
        <SubmitButton composer={composer} hasContent={length > 0} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  frame: {
    flex: 1,
    borderRadius: RADII.md,
    borderWidth: BORDER_WIDTHS.thick,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  text: { paddingHorizontal: SPACING.md, paddingVertical: VERTICAL_PADDING },
  sizer: { opacity: 0 },
}));
