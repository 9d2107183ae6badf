import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { Tone } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName | undefined;
}

/** In a `Column` it stretches; put it in a `Row` to keep it compact. */
export function StatusChip({ label, tone, icon }: StatusChipProps) {
  const { colors } = useAppTheme();
  return (
    <Row
      gap="xs"
      style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="label" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
  },
  label: { fontSize: 12 },
});
