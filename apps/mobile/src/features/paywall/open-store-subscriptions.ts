import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { showToast } from '@/components/toast';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

export async function openStoreSubscriptions(): Promise<void> {
  await openURL(SUBSCRIPTIONS_URL).catch(() => {
    showToast('We couldn’t open your app store. Look for Subscriptions in its account menu.');
  });
}
