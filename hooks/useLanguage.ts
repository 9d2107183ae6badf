import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveLanguage, type Language } from '@/domain/settings';
import { getCurrentLanguage, i18n } from '@/locales/i18n';
import { useSettingsStore } from '@/stores/settings.store';

/** The language in which the app is shown. */
export function useLanguage(): Language {
  // Subscribes the component to language changes.
  useTranslation();
  return getCurrentLanguage();
}

/** Applies the account's language setting, or the phone's language, whenever either changes. */
export function useLanguageSync(): void {
  const setting = useSettingsStore(settings => settings.language);
  const language = resolveLanguage(setting, useLocales());
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
