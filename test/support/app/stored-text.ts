import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Every key and value of AsyncStorage, as one string. */
export async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export function waitForStoredText(text: string) {
  return waitFor(async () => expect(await readStoredText()).toContain(text));
}
