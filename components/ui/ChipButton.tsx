import { StyleSheet } from 'react-native';
import { useStyles } from '@/contexts/AppThemeContext';
import type { ThemeColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import type { LabelledAction } from './TextButton';
import { Touchable } from './Touchable';

interface ChipButtonProps extends LabelledAction {
  value: string;
  icon: IconName;
}

/** A compact control that shows `value` and opens its picker. Only screen readers get `label`. */
export function ChipButton({ label, value, icon, onPress }: ChipButtonProps) {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={styles.chip}>
        <AppText variant="label" color="primary">
          {value}
        </AppText>
        <Icon name={icon} size={15} color="primary" />
      </Row>
    </Touchable>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    target: {
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    chip: {
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primaryTint,
    },
  });
