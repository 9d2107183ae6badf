import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components/ui';
import type { GrowLocation } from '@/domain/grows/grow';
import { CityPickerSheet } from './CityPickerSheet';

interface CityFieldProps {
  location: GrowLocation | null;
  onChange: (location: GrowLocation | null) => void;
}

export function CityField({ location, onChange }: CityFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('weather.city.label')}
        icon="location-outline"
        value={location?.name}
        placeholder={t('common.optional')}
        hint={t('weather.city.hint')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CityPickerSheet
          hasLocation={location !== null}
          onSelect={selectedLocation => {
            onChange(selectedLocation);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
