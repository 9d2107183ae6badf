import { StyleSheet } from 'react-native';
import type { TextVariant } from '@/theme/typography';
import { AppText } from './AppText';

export interface ValueTextProps {
  value: string;
  unit?: string | undefined;
  variant?: TextVariant;
}

/** A heavy number followed by its small unit. */
export function ValueText({ value, unit, variant = 'value' }: ValueTextProps) {
  return (
    <AppText variant={variant} style={styles.value}>
      {value}
      {unit ? (
        <AppText
          variant={variant === 'section' ? 'small' : 'label'}
          color="muted"
          style={styles.unit}
        >
          {` ${unit}`}
        </AppText>
      ) : null}
    </AppText>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'], letterSpacing: -0.6, flexShrink: 0 },
  unit: { letterSpacing: 0 },
});
