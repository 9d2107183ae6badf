import { useTranslation } from 'react-i18next';
import type { CalculatorId } from '@/domain/calculators/registry';
import { useUnitPreferences } from '../useUnitPreferences';

export function useCalculatorTitle(): (calculatorId: CalculatorId) => string {
  const { t } = useTranslation();
  const isImperial = useUnitPreferences().unitSystem === 'imperial';
  return calculatorId =>
    calculatorId === 'costPerGram' && isImperial
      ? t('harvest.figures.costPerOunce')
      : t(`calculators.items.${calculatorId}.title`);
}
