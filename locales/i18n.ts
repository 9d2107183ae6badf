import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import {
  en as datePickerEn,
  registerTranslation,
} from 'react-native-paper-dates';
import { LANGUAGES, type Language } from '@/domain/settings';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

registerTranslation('en', datePickerEn);

export function getCurrentLanguage(): Language {
  return LANGUAGES.find(language => language === i18n.resolvedLanguage) ?? 'en';
}
