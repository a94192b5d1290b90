import { useRouter } from 'expo-router';
import { create } from 'zustand';

/** What the composer does once the Chat tab is open. */
export type ChatIntent = { action: 'send'; text: string } | { action: 'type' | 'record' };

// Held in memory rather than in the URL, so that a deep link can neither send nor record.
export const useChatIntent = create<{ intent: ChatIntent | null }>(() => ({ intent: null }));

export function useOpenChat(): (intent?: ChatIntent) => void {
  const router = useRouter();
  return (intent) => {
    useChatIntent.setState({ intent: intent ?? null });
    router.navigate('/chat');
  };
}
