import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { Tone } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';

export interface IconChipProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconChip({ icon, tone, size = 36 }: IconChipProps) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.chip,
        { width: size, height: size, backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
