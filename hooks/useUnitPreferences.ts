import { useShallow } from 'zustand/react/shallow';
import type { UnitPreferences } from '@/domain/units';
import { useSettingsStore } from '@/stores/settings.store';

export function useUnitPreferences(): UnitPreferences {
  return useSettingsStore(
    useShallow(({ unitSystem, ecScale }) => ({ unitSystem, ecScale }))
  );
}
