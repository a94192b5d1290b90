import type { Message } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { playHaptic } from '@/lib/haptics';

import { AssistantRow } from './assistant-row';
import { useBubbleStyles } from './bubble-styles';
import { useRevealedLength } from './use-revealed-length';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Show options' }];

/** The hidden part already takes its space, so the bubble is laid out once per chunk. */
function GrowingText({ text }: { text: string }): ReactElement {
  const revealedLength = useRevealedLength(text);
  return (
    <AppText>
      {text.slice(0, revealedLength)}
      {revealedLength < text.length && (
        <Text style={textStyles.hidden}>{text.slice(revealedLength)}</Text>
      )}
    </AppText>
  );
}

interface AssistantBubbleProps {
  message: Message;
  onSelect: (message: Message) => void;
}

export function AssistantBubble({ message, onSelect }: AssistantBubbleProps): ReactElement {
  const styles = useBubbleStyles();

  function selectMessage(): void {
    playHaptic('soft');
    onSelect(message);
  }

  return (
    <AssistantRow pose={message.crisisFlag ? 'concerned' : 'idle'}>
      <Touchable
        aria-label={`Pip: ${message.text}`}
        accessibilityHint="Opens Copy, Read aloud and Report"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectMessage}
        onAccessibilityTap={selectMessage}
        onLongPress={selectMessage}
        style={[styles.bubble, styles.assistant]}
      >
        {/* The list recycles rows, and the key keeps the reveal from carrying over. */}
        <GrowingText key={message.id} text={message.text} />
      </Touchable>
    </AssistantRow>
  );
}

const textStyles = StyleSheet.create({ hidden: { color: 'transparent' } });
