import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StrainPickerSheet } from '@/components/catalog/StrainPickerSheet';
import { ControlledTextField } from '@/components/forms/ControlledTextField';
import { Card, ChoiceField, PickerField } from '@/components/ui';
import { CityField } from '@/components/weather/CityField';
import { GROW_SETTINGS, PHOTOPERIODS } from '@/domain/grows/grow';
import { rescheduleForGenetics, type Genetics } from '@/domain/grows/growForm';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { rescheduleForSite, type GrowSite } from '@/domain/weather/dayLength';
import {
  useGrowFormControl,
  useGrowFormField,
} from '@/hooks/grows/useGrowFormField';
import { useToday } from '@/hooks/useToday';

export function PlantFields() {
  const { t } = useTranslation();
  const today = useToday();
  const control = useGrowFormControl();
  const [setting, setSetting] = useGrowFormField('setting');
  const [location, setLocation] = useGrowFormField('location');
  const [strain, setStrain] = useGrowFormField('strain');
  const [photoperiod, setPhotoperiod] = useGrowFormField('photoperiod');
  const [schedule, setSchedule] = useGrowFormField('schedule');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const site: GrowSite = { setting, photoperiod, location };

  function changeSite(next: GrowSite): void {
    if (next.setting === setting && next.location === location) return;
    setSchedule(rescheduleForSite(schedule, site, next, today));
    setSetting(next.setting);
    setLocation(next.location);
  }

  function changeGenetics(next: Genetics): void {
    const nextSchedule = rescheduleForGenetics(
      schedule,
      { strain, photoperiod },
      next,
      today
    );
    setSchedule(
      next.photoperiod === photoperiod
        ? nextSchedule
        : rescheduleForSite(
            nextSchedule,
            site,
            { ...site, photoperiod: next.photoperiod },
            today
          )
    );
    setStrain(next.strain);
    setPhotoperiod(next.photoperiod);
    setIsPickerOpen(false);
  }

  return (
    <Card>
      <ControlledTextField
        control={control}
        name="name"
        characterLimit={MAX_NAME_LENGTH}
        label={t('common.name')}
        placeholder={t('growEditor.namePlaceholder')}
      />
      <ChoiceField
        label={t('growEditor.setting')}
        options={GROW_SETTINGS}
        getLabel={option => t(`common.settings.${option}`)}
        value={setting}
        onChange={option => changeSite({ ...site, setting: option })}
      />
      {setting === 'outdoor' && (
        <CityField
          location={location}
          onChange={city => changeSite({ ...site, location: city })}
        />
      )}
      <PickerField
        label={t('growEditor.strain')}
        icon="search-outline"
        value={strain?.name}
        placeholder={t('growEditor.strainPlaceholder')}
        hint={
          strain?.floweringWeeks
            ? t('catalog.floweringWeeks', { count: strain.floweringWeeks })
            : undefined
        }
        onPress={() => setIsPickerOpen(true)}
      />
      <ChoiceField
        label={t('growEditor.photoperiod')}
        hint={t(`growEditor.photoperiodHints.${photoperiod}`)}
        options={PHOTOPERIODS}
        getLabel={option => t(`common.photoperiods.${option}`)}
        value={photoperiod}
        onChange={option => changeGenetics({ strain, photoperiod: option })}
      />
      {isPickerOpen && (
        <StrainPickerSheet
          selectedId={strain?.id}
          onSelect={(selectedStrain, type = photoperiod) =>
            changeGenetics({ strain: selectedStrain, photoperiod: type })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
