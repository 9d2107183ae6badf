import type { UnitPreferences } from './units';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
type ThemeMode = (typeof THEME_MODES)[number];

export const LANGUAGES = ['en', 'es', 'de', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

export const REGIONS = ['ES', 'DE', 'NL', 'UK', 'US_CA'] as const;
export type Region = (typeof REGIONS)[number];

export type PhotoMode = 'device' | 'cloud';

export interface Settings extends UnitPreferences {
  themeMode: ThemeMode;
  language: LanguageSetting;
  /** Null until the user chooses one. */
  region: Region | null;
  /** `HH:mm` in the phone's time zone. */
  reminderTime: string;
  isReminderEnabled: boolean;
  photoMode: PhotoMode;
  /** The ISO 8601 instant at which AI consent was given, or null without consent. */
  aiConsentAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  unitSystem: 'metric',
  ecScale: 'mS',
  themeMode: 'system',
  language: 'system',
  region: null,
  reminderTime: '08:00',
  isReminderEnabled: true,
  photoMode: 'device',
  aiConsentAt: null,
};

/** For `system`, returns the first supported language of the phone's ordered `locales`, or English. */
export function resolveLanguage(
  setting: LanguageSetting,
  locales: readonly { languageCode: string | null }[]
): Language {
  if (setting !== 'system') return setting;
  const supportedLanguages = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter(language => language === languageCode)
  );
  return supportedLanguages[0] ?? 'en';
}
