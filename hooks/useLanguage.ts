import { useTranslation } from 'react-i18next';
import type { Language } from '@/domain/settings';
import { getCurrentLanguage } from '@/locales/i18n';

/** The language in which the app is shown. */
export function useLanguage(): Language {
  // Subscribes the component to language changes.
  useTranslation();
  return getCurrentLanguage();
}
