import { useMemo } from 'react';
import type { GrowSite } from '@/domain/weather/dayLength';
import { useGrowFormField } from './useGrowFormField';

export function useGrowFormSite(): GrowSite {
  const [setting] = useGrowFormField('setting');
  const [photoperiod] = useGrowFormField('photoperiod');
  const [location] = useGrowFormField('location');
  return useMemo(
    () => ({ setting, photoperiod, location }),
    [setting, photoperiod, location]
  );
}
