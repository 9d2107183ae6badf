import { useTranslation } from 'react-i18next';
import type { CatalogStrain } from '@/domain/catalog/catalog';
import type { Range } from '@/domain/range';
import type { Quantity } from '@/domain/units';
import { joinDetails } from '@/locales/formatter';
import { useFormatter } from '../useFormatter';

interface CatalogLabels {
  /** "Photoperiod · Flowers 8 weeks · Medium" */
  formatStrainSummary: (strain: CatalogStrain) => string;
  /** "Up to 6 weeks", "7–8 weeks" or "Over 10 weeks". */
  formatWeekBand: (band: Range) => string;
  /** "Up to 150 W", "151–300 W" or "Over 750 W". */
  formatBand: (band: Range, quantity: Quantity) => string;
}

export function useCatalogLabels(): CatalogLabels {
  const { t } = useTranslation();
  const { formatValue, formatQuantity } = useFormatter();

  function describeBand(
    band: Range,
    formatAmount: (amount: number | Range) => string
  ): string {
    if (band.min === 0)
      return t('tools.filters.upTo', { amount: formatAmount(band.max) });
    if (band.max === Infinity)
      return t('tools.filters.over', { amount: formatAmount(band.min - 1) });
    return formatAmount(band);
  }

  return {
    formatStrainSummary: strain =>
      joinDetails(
        t(`common.photoperiods.${strain.type}`),
        t('catalog.floweringWeeks', { count: strain.floweringWeeks }),
        t(`catalog.heightClasses.${strain.heightClass}`)
      ),
    formatWeekBand: band =>
      describeBand(band, weeks =>
        t('tools.filters.weeks', { weeks: formatValue(weeks, 'count') })
      ),
    formatBand: (band, quantity) =>
      describeBand(band, amount => formatQuantity(amount, quantity)),
  };
}
