import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

/** What the composer does once the Chat tab is open. */
export type ChatIntent = { action: 'send'; text: string } | { action: 'type' | 'record' };

// Held in memory rather than in the URL, so that a deep link can neither send nor record.
const useIntentStore = create<{ intent: ChatIntent | null }>(() => ({ intent: null }));

export function setChatIntent(intent: ChatIntent | null): void {
  useIntentStore.setState({ intent });
}

/** Passes each intent to `onIntent` once, when the screen is focused and `isReady`. */
export function useChatIntent(isReady: boolean, onIntent: (intent: ChatIntent) => void): void {
  const intent = useIntentStore((state) => state.intent);
  const isFocused = useIsFocused();
  const handleIntent = useEffectEvent(onIntent);
  useEffect(() => {
    if (!intent || !isFocused || !isReady) return;
    setChatIntent(null);
    handleIntent(intent);
  }, [intent, isFocused, isReady]);
}
