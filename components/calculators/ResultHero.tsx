import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Column,
  HeroCard,
  Row,
  StatusChip,
  type IconName,
} from '@/components/ui';
import {
  OUTPUT_QUANTITIES,
  type CalculatorResult,
  type Verdict,
} from '@/domain/calculators/result';
import { useFormatter } from '@/hooks/useFormatter';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

const VERDICT_CHIPS: Record<Verdict, { tone: Tone; icon: IconName }> = {
  inRange: { tone: 'green', icon: 'checkmark' },
  low: { tone: 'amber', icon: 'arrow-down' },
  high: { tone: 'amber', icon: 'arrow-up' },
  tooWeak: { tone: 'amber', icon: 'warning-outline' },
  tooStrong: { tone: 'amber', icon: 'warning-outline' },
  caution: { tone: 'amber', icon: 'warning-outline' },
  condensation: { tone: 'red', icon: 'water-outline' },
};

interface ResultHeroProps {
  result: CalculatorResult;
}

export function ResultHero({ result }: ResultHeroProps) {
  const { t } = useTranslation();
  const { formatValue, formatQuantity, getUnitSymbol, hasCurrency } =
    useFormatter();
  const { main, verdict } = result;
  const { code, amount } = result.message;
  const messageKey =
    hasCurrency && (code === 'energyCost' || code === 'ownCurrency')
      ? (`calculators.messagesWithCurrency.${code}` as const)
      : (`calculators.messages.${code}` as const);

  return (
    <HeroCard>
      <Column accessible role="status" aria-live="polite">
        <AppText variant="overline" color="onHeroMuted">
          {main
            ? t(`calculators.outputs.${main.name}`)
            : t('calculators.noResult')}
        </AppText>
        <Row wrap justify="space-between" style={styles.valueRow}>
          <AppText variant="display" color="onHero" style={styles.value}>
            {main ? formatValue(main.value, OUTPUT_QUANTITIES[main.name]) : '–'}
            <AppText
              variant="bodyStrong"
              color="onHeroMuted"
              style={styles.unit}
            >
              {' '}
              {main && getUnitSymbol(OUTPUT_QUANTITIES[main.name])}
            </AppText>
          </AppText>
          {verdict && (
            <StatusChip
              {...VERDICT_CHIPS[verdict]}
              label={t(`calculators.verdicts.${verdict}`)}
            />
          )}
        </Row>
        <AppText color={main ? 'onHeroMuted' : 'onHero'} style={styles.message}>
          {t(messageKey, {
            amount: amount && formatQuantity(amount.value, amount.quantity),
          })}
        </AppText>
      </Column>
    </HeroCard>
  );
}

const VALUE_LINE_HEIGHT = 52;

const styles = StyleSheet.create({
  valueRow: { columnGap: SPACING.sm },
  value: { fontSize: 44, lineHeight: VALUE_LINE_HEIGHT },
  unit: { letterSpacing: 0, lineHeight: VALUE_LINE_HEIGHT },
  message: { fontSize: 14 },
});
