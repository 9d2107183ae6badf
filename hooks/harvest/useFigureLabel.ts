import { useTranslation } from 'react-i18next';
import type { FigureName } from '@/domain/harvest/growReport';
import { useUnitPreferences } from '../useUnitPreferences';

export function useFigureLabel(): (name: FigureName) => string {
  const { t } = useTranslation();
  const isImperial = useUnitPreferences().unitSystem === 'imperial';
  return name =>
    name === 'costPerGram' && isImperial
      ? t('harvest.figures.costPerOunce')
      : t(`harvest.figures.${name}`);
}
