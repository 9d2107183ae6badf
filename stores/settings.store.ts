import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createAccountStore } from './accountStore';

export const useSettingsStore = createAccountStore(
  'settings',
  DEFAULT_SETTINGS
);
