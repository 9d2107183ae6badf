import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WriteGuard } from '@/components/billing/WriteGuard';
import {
  AppIconButton,
  AppText,
  Card,
  Column,
  IconChip,
  ListRow,
  Row,
  StatusChip,
  Touchable,
  ValueBar,
  ValueText,
  type IconChipProps,
} from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import {
  isLowStock,
  STOCK_DIMENSIONS,
  type InventoryItem,
  type StockDimension,
} from '@/domain/inventory/inventory';
import { getAdjustmentStep } from '@/domain/inventory/inventoryForm';
import { useAdjustStock } from '@/hooks/inventory/useInventory';
import { useStockFormatter } from '@/hooks/inventory/useStockFormatter';
import { useFormatter } from '@/hooks/useFormatter';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { joinDetails } from '@/locales/formatter';
import type { ThemeColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';

const DIMENSION_APPEARANCE: Record<StockDimension, IconChipProps> = {
  volume: { icon: 'flask-outline', tone: 'blue' },
  weight: { icon: 'bag-outline', tone: 'green' },
  count: { icon: 'cube-outline', tone: 'violet' },
};

interface InventoryCardProps {
  item: InventoryItem;
  onEdit: () => void;
  /** Called before a quick adjustment is written. */
  onAdjust: () => void;
  onRestock: () => void;
}

export function InventoryCard({
  item,
  onEdit,
  onAdjust,
  onRestock,
}: InventoryCardProps) {
  const { name, unit, quantity, lowThreshold, packSize, productLink } = item;
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { formatValue } = useFormatter();
  const { formatStock, getUnitLabel } = useStockFormatter();
  const adjustStock = useAdjustStock(item.id);
  const step = getAdjustmentStep(unit, useUnitPreferences());
  const stepLabel = { name, amount: formatStock(step, unit) };
  const isLow = isLowStock(item);
  // Twice the threshold is the least that counts as full, so a low item never looks full.
  const fullQuantity = Math.max(quantity, packSize, 2 * lowThreshold, 1);

  function adjustQuantity(amount: number): void {
    onAdjust();
    adjustStock.mutate(amount);
  }

  return (
    <Card gap="xs" style={styles.card}>
      <ListRow
        title={name}
        subtitle={joinDetails(
          t('inventory.lowAt', { amount: formatStock(lowThreshold, unit) }),
          productLink && t('inventory.linked')
        )}
        leading={<IconChip {...DIMENSION_APPEARANCE[STOCK_DIMENSIONS[unit]]} />}
        onPress={onEdit}
      />
      <Row gap="md" style={styles.level}>
        <Column fill>
          <ValueBar
            value={quantity}
            maxValue={fullQuantity}
            color={isLow ? 'accent' : 'green'}
          />
        </Column>
        {isLow && (
          <StatusChip
            icon="warning-outline"
            tone={quantity === 0 ? 'red' : 'amber'}
            label={t(
              quantity === 0 ? 'inventory.status.empty' : 'inventory.status.low'
            )}
          />
        )}
      </Row>
      <WriteGuard>
        <Row wrap justify="space-between">
          <Row style={styles.stepper}>
            <AppIconButton
              icon="remove-circle-outline"
              color="primary"
              label={t('inventory.decrease', stepLabel)}
              isDisabled={quantity === 0}
              onPress={() => adjustQuantity(-step)}
            />
            <View aria-live="polite" style={styles.quantity}>
              <ValueText
                value={formatValue(quantity, unit)}
                unit={getUnitLabel(unit)}
              />
            </View>
            <AppIconButton
              icon="add-circle-outline"
              color="primary"
              label={t('inventory.increase', stepLabel)}
              onPress={() => adjustQuantity(step)}
            />
          </Row>
          <Touchable
            aria-label={t('inventory.restock.title', { name })}
            onPress={onRestock}
            style={styles.restock}
          >
            <AppText variant="label" color="primary">
              {t('inventory.restock.action')}
            </AppText>
          </Touchable>
        </Row>
      </WriteGuard>
    </Card>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: { paddingTop: 2, paddingBottom: 10 },
    level: { marginBottom: SPACING.xs },
    stepper: { marginLeft: -SPACING.xs },
    quantity: { minWidth: 84, alignItems: 'center' },
    restock: {
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.control,
      backgroundColor: colors.primaryTint,
    },
  });
