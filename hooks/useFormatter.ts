import { useMemo } from 'react';
import { createFormatter, type Formatter } from '@/locales/formatter';
import { useLanguage } from './useLanguage';
import { useUnitPreferences } from './useUnitPreferences';

/** Formats numbers and dates in the user's language and units. */
export function useFormatter(): Formatter {
  const language = useLanguage();
  const preferences = useUnitPreferences();
  return useMemo(
    () => createFormatter(language, preferences),
    [language, preferences]
  );
}
