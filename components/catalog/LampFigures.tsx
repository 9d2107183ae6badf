import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LampIllustration } from '@/components/illustrations/LampIllustration';
import { Notice, StatTile, TileGrid } from '@/components/ui';
import type { CatalogLamp } from '@/domain/catalog/catalog';
import { calculateAreaM2, calculatePpfd } from '@/domain/plan/light';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { joinDetails } from '@/locales/formatter';
import { SPACING } from '@/theme/metrics';
import { CatalogHero } from './CatalogHero';

interface LampFiguresProps {
  lamp: CatalogLamp;
}

export function LampFigures({ lamp }: LampFiguresProps) {
  const { t } = useTranslation();
  const { formatDimensions, formatQuantity, formatValue, getUnitSymbol } =
    useFormatter();
  const isNarrow = useIsNarrowLayout();
  const { watts, ppf, footprintWCm, footprintDCm } = lamp;
  const ppfd = calculatePpfd(
    ppf,
    100,
    calculateAreaM2(footprintWCm, footprintDCm)
  );

  return (
    <>
      <CatalogHero
        overline={joinDetails(
          lamp.brand,
          t(`tools.lamps.technologies.${lamp.technology}`)
        )}
        title={lamp.model}
        summary={t('tools.lamps.intensity', {
          ppfd: formatQuantity(ppfd, 'ppfd'),
        })}
      >
        <View style={styles.illustration}>
          <LampIllustration />
        </View>
      </CatalogHero>
      <TileGrid maxColumnCount={isNarrow ? 1 : 2}>
        <StatTile
          icon="flash-outline"
          tone="violet"
          label={t('catalog.customLamp.power')}
          value={formatValue(watts, 'power')}
          unit={getUnitSymbol('power')}
        />
        <StatTile
          icon="sunny-outline"
          tone="amber"
          label={t('tools.lamps.ppf')}
          value={formatValue(ppf, 'ppf')}
          unit={getUnitSymbol('ppf')}
        />
        <StatTile
          icon="scan-outline"
          tone="blue"
          label={t('tools.lamps.footprint')}
          value={formatDimensions(footprintWCm, footprintDCm)}
        />
        <StatTile
          icon="leaf-outline"
          tone="green"
          label={t('tools.lamps.efficacy')}
          value={formatValue(ppf / watts, 'efficacy')}
          unit={getUnitSymbol('efficacy')}
        />
      </TileGrid>
      {lamp.footprintBasis === 'derived' && (
        <Notice tone="blue" message={t('tools.lamps.derivedFootprint')} />
      )}
      {lamp.ppfBasis === 'efficacy' && (
        <Notice tone="blue" message={t('tools.lamps.derivedPpf')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The lamp hangs from the top edge of the card.
  illustration: {
    width: 104,
    height: 126,
    alignSelf: 'flex-start',
    marginTop: -SPACING.lg,
  },
});
