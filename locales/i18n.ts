import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import {
  de as datePickerDe,
  en as datePickerEn,
  es as datePickerEs,
  nl as datePickerNl,
  registerTranslation,
} from 'react-native-paper-dates';
import { LANGUAGES, resolveLanguage, type Language } from '@/domain/settings';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { nl } from './nl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name in that language, so that a speaker finds it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  nl: 'Nederlands',
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    es: { translation: es },
    de: { translation: de },
    nl: { translation: nl },
  },
  lng: resolveLanguage('system', getLocales()),
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

registerTranslation('en', datePickerEn);
registerTranslation('es', datePickerEs);
registerTranslation('de', datePickerDe);
registerTranslation('nl', datePickerNl);

export function getCurrentLanguage(): Language {
  return LANGUAGES.find(language => language === i18n.resolvedLanguage) ?? 'en';
}
