import type { SecureStorage } from '@/services/adapters/secureStorage';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Unencrypted storage for the browser preview and Jest. */
export const fakeSecureStorage: SecureStorage = {
  getItem: key => AsyncStorage.getItem(`secure:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
  removeItem: key => AsyncStorage.removeItem(`secure:${key}`),
};
