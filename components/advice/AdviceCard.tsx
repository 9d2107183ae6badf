import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppButton,
  AppIconButton,
  AppText,
  Card,
  Column,
  IconChip,
  Row,
  ValueText,
  type IconChipProps,
} from '@/components/ui';
import type { AdviceKind } from '@/domain/advice/dismissal';
import type { Advice } from '@/domain/advice/rules';
import { useAdviceText } from '@/hooks/advice/useAdviceText';
import { SPACING } from '@/theme/metrics';

const ADVICE_ICONS: Record<AdviceKind, IconChipProps> = {
  humidity: { icon: 'warning-outline', tone: 'red' },
  earlyFlip: { icon: 'resize-outline', tone: 'violet' },
  runoffEc: { icon: 'trending-up-outline', tone: 'amber' },
  ph: { icon: 'flask-outline', tone: 'amber' },
  wateringInterval: { icon: 'water-outline', tone: 'blue' },
  dimmer: { icon: 'sunny-outline', tone: 'amber' },
  stock: { icon: 'cube-outline', tone: 'amber' },
};

interface AdviceCardProps {
  advice: Advice;
  onAction: () => void;
  onDismiss: () => void;
}

export function AdviceCard({ advice, onAction, onDismiss }: AdviceCardProps) {
  const { t } = useTranslation();
  const { title, message, figures, action } = useAdviceText(advice);
  return (
    <Card gap="sm">
      <Row gap="md">
        <IconChip {...ADVICE_ICONS[advice.kind]} />
        <Column fill>
          <AppText variant="bodyStrong" role="heading">
            {title}
          </AppText>
        </Column>
        <View style={styles.dismiss}>
          <AppIconButton
            icon="close-outline"
            color="muted"
            label={t('advice.dismiss', { title })}
            onPress={onDismiss}
          />
        </View>
      </Row>
      <AppText variant="caption" color="muted">
        {message}
      </AppText>
      <Row gap="md" wrap style={styles.footer}>
        <Row gap="lg" wrap style={styles.figures}>
          {figures.map(({ label, value }, index) => (
            <Column key={index} accessible>
              <AppText variant="overline" color="muted">
                {label}
              </AppText>
              <ValueText variant="section" value={value} />
            </Column>
          ))}
        </Row>
        <AppButton fill variant="tonal" label={action} onPress={onAction} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dismiss: { margin: -SPACING.sm },
  footer: { marginTop: SPACING.xs },
  figures: { flexShrink: 1 },
});
