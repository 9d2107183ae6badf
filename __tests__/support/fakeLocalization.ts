import type { Locale } from 'expo-localization';
import { create } from 'zustand';

const useLocaleStore = create<{ locales: Partial<Locale>[] }>(() => ({
  locales: [{ languageCode: 'en', measurementSystem: 'uk' }],
}));

export function getLocales() {
  return useLocaleStore.getState().locales;
}

export function useLocales() {
  return useLocaleStore(state => state.locales);
}

export function setPhoneLocale(
  languageCode: string,
  measurementSystem: Locale['measurementSystem'] = 'metric'
) {
  useLocaleStore.setState({ locales: [{ languageCode, measurementSystem }] });
}

export function setPhoneCurrency(
  currencyCode: string | null,
  currencySymbol: string | null
) {
  useLocaleStore.setState(({ locales }) => ({
    locales: [{ ...locales[0], currencyCode, currencySymbol }],
  }));
}
