import { useTranslation } from 'react-i18next';
import type { PlanAdvice } from '@/domain/advice/rules';
import { useFormatter } from '../useFormatter';

/** Returns a function that formats a change to the plan: as a button for `action`, as a confirmation for `applied`. */
export function usePlanChangeText(): (
  advice: PlanAdvice,
  textKey: 'action' | 'applied'
) => string {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  return (advice, textKey) => {
    switch (advice.kind) {
      case 'earlyFlip':
        return t(`advice.earlyFlip.${textKey}`, {
          date: formatDate(advice.flipDate, 'short'),
        });
      case 'runoffEc':
        return t(`advice.runoffEc.${textKey}`, {
          strength: formatQuantity(advice.feedStrengthPct, 'percent'),
        });
      case 'wateringInterval':
        return t(`advice.wateringInterval.${textKey}`, {
          count: advice.intervalDays,
        });
      case 'dimmer':
        return t(`advice.dimmer.${textKey}`, {
          dimmer: formatQuantity(advice.dimmerPct, 'percent'),
        });
    }
  };
}
