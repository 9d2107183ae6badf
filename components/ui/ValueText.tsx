import { StyleSheet } from 'react-native';
import type { ColorRole } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';
import { AppText } from './AppText';

interface ValueTextProps {
  value: string;
  unit?: string | undefined;
  variant?: TextVariant;
  color?: ColorRole;
  unitColor?: ColorRole;
}

/** A heavy number followed by its small unit. */
export function ValueText({
  value,
  unit,
  variant = 'value',
  color = 'text',
  unitColor = 'muted',
}: ValueTextProps) {
  return (
    <AppText variant={variant} color={color} style={styles.value}>
      {value}
      {unit ? (
        <AppText
          variant={variant === 'section' ? 'small' : 'label'}
          color={unitColor}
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
