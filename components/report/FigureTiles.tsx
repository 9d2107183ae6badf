import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Column,
  Icon,
  IconChip,
  Row,
  TileGrid,
  type IconChipProps,
} from '@/components/ui';
import {
  FIGURE_QUANTITIES,
  type FigureName,
  type GrowReport,
} from '@/domain/harvest/growReport';
import { useFigureLabel } from '@/hooks/harvest/useFigureLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING } from '@/theme/metrics';
import { FigureValue } from './FigureValue';

interface FigureTileProps extends IconChipProps {
  figures: GrowReport['figures'];
  name: FigureName;
  hint: string;
  onPress?: () => void;
}

function FigureTile({
  figures,
  name,
  hint,
  icon,
  tone,
  onPress,
}: FigureTileProps) {
  const getFigureLabel = useFigureLabel();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Column accessible gap="xs">
        <Row gap="sm">
          <IconChip icon={icon} tone={tone} size={28} />
          <AppText variant="overline" color="muted">
            {getFigureLabel(name)}
          </AppText>
        </Row>
        <FigureValue
          variant="value"
          value={figures[name]}
          quantity={FIGURE_QUANTITIES[name]}
        />
        <Row justify="space-between">
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
          {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
        </Row>
      </Column>
    </Card>
  );
}

interface FigureTilesProps {
  growId: string;
  figures: GrowReport['figures'];
}

export function FigureTiles({ growId, figures }: FigureTilesProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { dryWeightG, lampWatts, energyCost, totalCost } = figures;

  function getCostHint(): string {
    if (totalCost === null) return t('harvest.hints.needsCosts');
    if (!dryWeightG) return t('harvest.hints.needsWeight');
    if (lampWatts !== null && energyCost === null)
      return t('harvest.hints.withoutElectricity');
    return t('harvest.hints.totalCost', {
      cost: formatQuantity(totalCost, 'money'),
    });
  }

  return (
    <TileGrid maxColumnCount={2}>
      {lampWatts !== null && (
        <FigureTile
          figures={figures}
          name="gramsPerWatt"
          icon="leaf-outline"
          tone="green"
          hint={
            dryWeightG === null
              ? t('harvest.hints.needsWeight')
              : t('harvest.hints.lampPower', {
                  power: formatQuantity(lampWatts, 'power'),
                })
          }
        />
      )}
      <FigureTile
        figures={figures}
        name="costPerGram"
        icon="wallet-outline"
        tone="violet"
        hint={getCostHint()}
        onPress={() => navigation.navigate('CostEditor', { growId })}
      />
      <FigureTile
        figures={figures}
        name="waterL"
        icon="water-outline"
        tone="blue"
        hint={t('harvest.hints.water')}
      />
      {lampWatts !== null && (
        <FigureTile
          figures={figures}
          name="energyKwh"
          icon="flash-outline"
          tone="amber"
          hint={t('harvest.hints.energy')}
        />
      )}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
});
