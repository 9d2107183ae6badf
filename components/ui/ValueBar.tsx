import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { ColorRole } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

export interface ValueBarProps {
  /** Null leaves the track empty. */
  value: number | null;
  maxValue: number;
  color: ColorRole;
}

export function ValueBar({ value, maxValue, color }: ValueBarProps) {
  const { colors } = useAppTheme();
  const fillPct = value ? (value / maxValue) * 100 : 0;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.border }]}>
      <View
        style={[
          styles.bar,
          { width: `${fillPct}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
});
