import { MAX_MESSAGE_LENGTH } from '@tendril/domain/limits';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/app-text';
import { AppTextInput } from '@/components/app-text-input';
import { CharacterCounter } from '@/components/character-counter';
import {
  MAX_BAR_FONT_SCALE,
  SIZES,
  SPACING,
  useIsLargeTextLayout,
  useTypography,
} from '@/constants/theme';
import { useDraft } from '@/lib/drafts';

import { ComposerFrame } from './composer-frame';
import { SubmitButton } from './submit-button';
import type { ComposerControls } from './use-composer';

const MAX_LINE_COUNT = 4;
const MAX_LARGE_TEXT_LINE_COUNT = 2;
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
  const [draft, setDraft] = useDraft(composer.draftKey);
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeTextLayout();
  // The placeholder grows less than typed text, so that it fits one line.
  const maxScale = draft === '' ? MAX_BAR_FONT_SCALE : undefined;
  const typography = useTypography('body', maxScale);
  const { length } = composer.formatMessage(draft);
  const focusState = isFocused ? 'focused' : 'idle';
  return (
    <>
      <CharacterCounter length={length} limit={MAX_MESSAGE_LENGTH} />
      <View style={styles.row}>
        <ComposerFrame state={length > MAX_MESSAGE_LENGTH ? 'invalid' : focusState}>
          {/* An invisible copy sets the height, so it also follows a draft that code changes. */}
          <AppText
            aria-hidden
            numberOfLines={isLargeText ? MAX_LARGE_TEXT_LINE_COUNT : MAX_LINE_COUNT}
            maxFontSizeMultiplier={maxScale}
            style={styles.sizer}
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
            maxFontSizeMultiplier={typography.maxFontSizeMultiplier}
            style={[StyleSheet.absoluteFill, typography.style, styles.input]}
          />
        </ComposerFrame>
        <View style={styles.submit}>
          <SubmitButton composer={composer} hasContent={length > 0} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  sizer: { flex: 1, paddingVertical: VERTICAL_PADDING, opacity: 0 },
  input: { paddingHorizontal: SPACING.md, paddingVertical: VERTICAL_PADDING },
  submit: { justifyContent: 'center', minHeight: SIZES.button },
});
