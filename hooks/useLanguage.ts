import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from '@/domain/settings';

/** The language in which the app is shown. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return LANGUAGES.find(language => language === i18n.resolvedLanguage) ?? 'en';
}
