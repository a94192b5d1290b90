import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { DURATIONS_MS, SIZES, useIsCompactLayout } from '@/constants/theme';

interface SuggestionRowProps {
  labels: string[];
  onSelect: (label: string) => void;
  /** Chips that precede the suggestions and do something other than sending. */
  children?: ReactNode;
}

/** Keeps its height while it is empty, so the thread does not jump when suggestions arrive. */
export function SuggestionRow({
  labels,
  onSelect,
  children,
}: SuggestionRowProps): ReactElement | null {
  const isCompact = useIsCompactLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isCompact && isKeyboardVisible) return null;
  return (
    <View style={styles.container}>
      {(labels.length > 0 || Boolean(children)) && (
        <Animated.View entering={FadeIn.duration(DURATIONS_MS.standard)}>
          <ChipRow layout="scroll">
            {children}
            {labels.map((label) => (
              <Chip
                key={label}
                label={label}
                onPress={() => {
                  onSelect(label);
                }}
              />
            ))}
          </ChipRow>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { minHeight: SIZES.touchTarget } });
