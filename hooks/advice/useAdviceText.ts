import { useTranslation } from 'react-i18next';
import type { Advice } from '@/domain/advice/rules';
import type { LocalDate } from '@/domain/localDate';
import { useFormatter } from '../useFormatter';
import { usePlanChangeText } from './usePlanChangeText';

interface AdviceFigure {
  label: string;
  value: string;
}

interface AdviceText {
  title: string;
  message: string;
  /** The readings behind the advice. */
  figures: AdviceFigure[];
  action: string;
}

export function useAdviceText(advice: Advice): AdviceText {
  const { t } = useTranslation();
  const {
    formatDate,
    formatNumber,
    formatQuantity,
    formatReading,
    formatValue,
  } = useFormatter();
  const getPlanChangeText = usePlanChangeText();
  const formatDay = (date: LocalDate) => formatDate(date, 'short');

  switch (advice.kind) {
    case 'humidity':
      return {
        title: t(`advice.humidity.${advice.stage}.title`),
        message: t(`advice.humidity.${advice.stage}.message`, {
          limit: formatQuantity(advice.maxRh, 'percent'),
        }),
        figures: [
          {
            label: formatDay(advice.observedOn),
            value: formatQuantity(advice.rh, 'percent'),
          },
          {
            label: t('advice.target'),
            value: formatQuantity(advice.target, 'percent'),
          },
        ],
        action: t('advice.humidity.action'),
      };
    case 'earlyFlip':
      return {
        title: t('advice.earlyFlip.title', {
          date: formatDay(advice.flipDate),
        }),
        message: t('advice.earlyFlip.message', {
          factor: formatNumber(advice.stretchFactor, 1),
          roomHeight: formatQuantity(advice.roomHeightCm, 'roundedLength'),
          height: formatQuantity(advice.flipHeightCm, 'roundedLength'),
          plannedDate: formatDay(advice.plannedDate),
        }),
        figures: advice.readings.map(({ date, value }) => ({
          label: formatDay(date),
          value: formatQuantity(value, 'roundedLength'),
        })),
        action: getPlanChangeText(advice, 'action'),
      };
    case 'runoffEc':
      return {
        title: t('advice.runoffEc.title'),
        message: t('advice.runoffEc.message', {
          label: advice.pot.label,
          limit: formatQuantity(advice.maxEcRise, 'ec'),
        }),
        figures: advice.feeds.map(({ date, ecIn, runoffEc }) => ({
          label: formatDay(date),
          value: t('advice.runoffEc.reading', {
            feed: formatValue(ecIn, 'ec'),
            runoff: formatValue(runoffEc, 'ec'),
          }),
        })),
        action: getPlanChangeText(advice, 'action'),
      };
    case 'ph':
      return {
        title: t(`advice.ph.${advice.status}.title`),
        message: t(`advice.ph.${advice.status}.message`, {
          target: formatValue(advice.target, 'ph'),
        }),
        figures: advice.readings.map(({ date, value }) => ({
          label: formatDay(date),
          value: formatReading(value, 'ph'),
        })),
        action: t('advice.ph.action'),
      };
    case 'wateringInterval': {
      const [first, second, third] = advice.wetDates.map(formatDay);
      return {
        title: t('advice.wateringInterval.title'),
        message: t('advice.wateringInterval.message', { first, second, third }),
        figures: [
          {
            label: t('advice.wateringInterval.current'),
            value: t('common.dayCount', { count: advice.currentIntervalDays }),
          },
        ],
        action: getPlanChangeText(advice, 'action'),
      };
    }
    case 'dimmer':
      return {
        title: t(`advice.dimmer.${advice.status}`, { label: advice.pot.label }),
        message: t('advice.dimmer.message', {
          target: formatQuantity(advice.target, 'ppfd'),
          dimmer: formatQuantity(advice.dimmerPct, 'percent'),
          ppfd: formatValue(advice.adjustedPpfd, 'ppfd'),
        }),
        figures: [
          {
            label: t('advice.dimmer.estimate'),
            value: formatValue(advice.ppfd, 'ppfd'),
          },
        ],
        action: getPlanChangeText(advice, 'action'),
      };
    case 'stock': {
      const { name, unit } = advice.item;
      return {
        title:
          advice.runOutDate === advice.observedOn
            ? t('advice.stock.titleToday', { name })
            : t('advice.stock.title', {
                name,
                date: formatDay(advice.runOutDate),
              }),
        message: t('advice.stock.message', { count: advice.growCount }),
        figures: [
          {
            label: t('advice.stock.inStock'),
            value: formatQuantity(advice.stockMl, unit),
          },
          {
            label: t('advice.stock.missing'),
            value: formatQuantity(advice.missingMl, unit),
          },
        ],
        action: t('advice.stock.action'),
      };
    }
  }
}
