import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row, Touchable } from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import { BILLING_PERIODS } from '@/domain/billing/entitlement';
import {
  calculateYearlySavingPct,
  type Offer,
  type SubscriptionPlan,
} from '@/domain/billing/offer';
import { useFormatter } from '@/hooks/useFormatter';
import type { ThemeColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { TierCard } from './TierCard';

interface OfferPickerProps {
  offers: Offer[];
  value: SubscriptionPlan;
  onChange: (plan: SubscriptionPlan) => void;
}

export function OfferPicker({ offers, value, onChange }: OfferPickerProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles(buildStyles);
  const savingPct = calculateYearlySavingPct(offers, value.tier);
  return (
    <>
      <Row role="radiogroup" align="stretch" style={styles.track}>
        {BILLING_PERIODS.map(period => {
          const isSelected = period === value.period;
          return (
            <Touchable
              key={period}
              role="radio"
              aria-checked={isSelected}
              isDisabled={!offers.some(offer => offer.period === period)}
              onPress={() => onChange({ tier: value.tier, period })}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'muted'}
              >
                {t(`billing.periods.${period}`)}
              </AppText>
              {period === 'yearly' && savingPct > 0 && (
                <AppText variant="label" color="onAccent" style={styles.saving}>
                  {t('billing.saving', { percent: formatNumber(savingPct) })}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </Row>
      <Column role="radiogroup" gap="sm">
        {offers
          .filter(offer => offer.period === value.period)
          .reverse()
          .map(offer => (
            <TierCard
              key={offer.tier}
              offer={offer}
              isSelected={offer.tier === value.tier}
              onPress={() => onChange(offer)}
            />
          ))}
      </Column>
    </>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    track: {
      padding: 3,
      borderRadius: RADIUS.card,
      backgroundColor: colors.neutralTint,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: '40%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'center',
      columnGap: SPACING.sm,
      minHeight: MIN_TOUCH_SIZE,
      padding: SPACING.xs,
      borderRadius: RADIUS.control,
    },
    saving: {
      paddingHorizontal: SPACING.sm,
      paddingVertical: 2,
      borderRadius: RADIUS.control,
      overflow: 'hidden',
      backgroundColor: colors.accent,
    },
    selected: { backgroundColor: colors.primary },
  });
