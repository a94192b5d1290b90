import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

/** `persist` handles no failed write. When storage is full, a choice holds until the app closes. */
export const preferenceStorage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, json) => Promise.allSettled([AsyncStorage.setItem(key, json)]),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
