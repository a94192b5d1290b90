import type { Conversation } from '@tendril/domain/records';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsCompactLayout } from '@/constants/theme';
import { useSessionMood } from '@/features/mood/mood-data';

/** A window of this height shows the first mood question together with the opening messages. */
const MIN_UNPINNED_HEIGHT = 740;

/**
 * True while the first mood question is open and must stay above the list, which starts at its end
 * and would otherwise scroll the question out of view.
 */
export function useIsMoodPinned(dayId: string, conversation: Conversation | null): boolean {
  const { height } = useWindowDimensions();
  const isSmallLayout = useIsCompactLayout() || height < MIN_UNPINNED_HEIGHT;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isRated = useSessionMood(dayId).before !== null;
  const isFirstPrompt = conversation?.stage === 'prompt' && conversation.promptIndex === 0;
  return isSmallLayout && isFirstPrompt && !isRated && !isKeyboardVisible;
}
