import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Column,
  Icon,
  Row,
  Touchable,
  ValueText,
} from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import type { Offer } from '@/domain/offer';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

const TIER_FEATURES = {
  plus: ['plan', 'journal', 'tools'],
  premium: ['allOfPlus', 'doctor', 'chat'],
} as const;

interface TierCardProps {
  offer: Offer;
  isSelected: boolean;
  onPress: () => void;
}

export function TierCard({ offer, isSelected, onPress }: TierCardProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row gap="sm">
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'muted'}
        />
        <Column fill>
          <AppText variant="section">
            {t(`billing.tiers.${offer.tier}`)}
          </AppText>
        </Column>
        <ValueText
          value={offer.displayPrice}
          unit={t(`billing.perPeriod.${offer.period}`)}
        />
      </Row>
      {TIER_FEATURES[offer.tier].map(feature => (
        <Row key={feature} gap="md" style={styles.feature}>
          <Icon name="checkmark" size={16} color="green" />
          <AppText variant="caption">
            {t(`billing.features.${feature}`)}
          </AppText>
        </Row>
      ))}
    </Touchable>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: {
      gap: SPACING.sm,
      padding: 14,
      borderRadius: RADIUS.card,
      borderWidth: 2,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.primary },
    feature: { paddingLeft: SPACING.xs },
  });
