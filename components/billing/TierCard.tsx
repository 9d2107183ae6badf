import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Column,
  Icon,
  Row,
  StatusChip,
  Touchable,
  ValueText,
} from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import {
  calculateMonthlyPrice,
  getOfferAction,
  type Offer,
} from '@/domain/billing/offer';
import { useEntitlement } from '@/hooks/billing/useEntitlement';
import { useFormatter } from '@/hooks/useFormatter';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

interface TierCardProps {
  offer: Offer;
  isSelected: boolean;
  onPress: () => void;
}

export function TierCard({ offer, isSelected, onPress }: TierCardProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const styles = useStyles(buildStyles);
  const isCurrent = getOfferAction(offer, useEntitlement()) === 'none';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'muted'}
      />
      <Column fill>
        <Row wrap style={styles.name}>
          <AppText variant="section">
            {t(`billing.tiers.${offer.tier}`)}
          </AppText>
          {isCurrent && (
            <StatusChip tone="green" label={t('billing.current')} />
          )}
        </Row>
        <AppText variant="caption" color="muted">
          {t(`billing.taglines.${offer.tier}`)}
        </AppText>
      </Column>
      <Column align="flex-end" style={styles.price}>
        <ValueText
          value={offer.displayPrice}
          unit={t(`billing.perPeriod.${offer.period}`)}
        />
        {offer.period === 'yearly' && (
          <AppText variant="caption" color="muted" align="right">
            {t('billing.monthlyEquivalent', {
              price: formatPrice(
                calculateMonthlyPrice(offer),
                offer.currencyCode
              ),
            })}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: 72,
      padding: SPACING.md,
      borderRadius: RADIUS.card,
      borderWidth: 2,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.primary },
    name: { columnGap: SPACING.sm },
    price: { maxWidth: '50%' },
  });
