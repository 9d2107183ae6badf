import { use, useMemo } from 'react';
import { CurrencyContext } from '@/contexts/CurrencyContext';
import { createFormatter, type Formatter } from '@/locales/formatter';
import { useLanguage } from './useLanguage';
import { useUnitPreferences } from './useUnitPreferences';

/** Formats numbers and dates in the user's language, units and currency. */
export function useFormatter(): Formatter {
  const language = useLanguage();
  const preferences = useUnitPreferences();
  const currency = use(CurrencyContext);
  return useMemo(
    () => createFormatter(language, preferences, currency),
    [language, preferences, currency]
  );
}
