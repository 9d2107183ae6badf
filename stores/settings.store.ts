import { getLocales } from 'expo-localization';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { createAccountStore } from './accountStore';

function getInitialSettings(): Settings {
  // The `uk` system measures in litres and °C, and its gallon is not the US gallon.
  const isImperial = getLocales()[0].measurementSystem === 'us';
  return {
    ...DEFAULT_SETTINGS,
    unitSystem: isImperial ? 'imperial' : 'metric',
  };
}

export const useSettingsStore = createAccountStore(
  'settings',
  getInitialSettings
);
