import { useRouter } from 'expo-router';

import { setChatIntent, type ChatIntent } from './use-chat-intent';

export function useOpenChat(): (intent?: ChatIntent) => void {
  const router = useRouter();
  return (intent) => {
    setChatIntent(intent ?? null);
    router.navigate('/chat');
  };
}
