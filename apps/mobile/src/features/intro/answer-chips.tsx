import type { ChipGroup } from '@tendril/domain/conversation/intro-chips';
import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { DURATIONS_MS, useIsCompactLayout } from '@/constants/theme';

interface AnswerChipsProps {
  group: ChipGroup;
  selectedLabels: string[];
  onPress: (label: string) => void;
}

export function AnswerChips({ group, selectedLabels, onPress }: AnswerChipsProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <Animated.View entering={FadeIn.duration(DURATIONS_MS.standard)}>
      {/* With little height, several lines of chips would push the question out of view. */}
      <ChipRow layout={isCompact || isKeyboardVisible ? 'scroll' : 'wrap'}>
        {group.labels.map((label) => (
          <Chip
            key={label}
            label={label}
            selected={group.isMultiSelect ? selectedLabels.includes(label) : undefined}
            onPress={() => onPress(label)}
          />
        ))}
      </ChipRow>
    </Animated.View>
  );
}
